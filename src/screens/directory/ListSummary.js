import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import TextButton from '../../components/TextButton';
import TimeAgo from '../../components/TimeAgo';
import Touchable from '../../components/Touchable';
import {LoadStatus} from '../../services/constants';
import {sizes, spacing} from '../../theme/spacing';
import {formatCount} from '../../utils/formatText';

/** The list's size and age. Pressing it refreshes, for users who cannot pull. */
const ListSummary = ({network, list, matchCount, action, onRefresh}) => {
  const countText = formatCount(matchCount, network.targetNoun);
  const hasAge = list.status === LoadStatus.READY && !network.listsSavedServers;

  return (
    <Row style={styles.row}>
      {hasAge ? (
        <Touchable
          accessibilityHint="Updates the list"
          onPress={onRefresh}
          style={styles.summary}>
          <AppText variant="secondaryStrong">{countText}</AppText>
          <TimeAgo timestamp={list.fetchedAt} prefix="Last updated " />
        </Touchable>
      ) : (
        <View style={styles.summary}>
          <AppText variant="secondaryStrong">
            {list.status === LoadStatus.READY ? countText : network.label}
          </AppText>
        </View>
      )}
      <TextButton {...action} />
    </Row>
  );
};

const styles = StyleSheet.create({
  // The touch targets overlap the gaps around the line.
  row: {marginTop: -spacing.xs, marginBottom: -spacing.sm},
  summary: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
});

export default ListSummary;
