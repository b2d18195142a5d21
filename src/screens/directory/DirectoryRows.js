import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import CardList from '../../components/list/CardList';
import PressableRow from '../../components/list/PressableRow';
import FavoriteButton from '../../components/connection/FavoriteButton';
import SecondaryText from '../../components/SecondaryText';
import {Route} from '../../navigation/constants';
import {getTargetKey} from '../../radio/networks';
import {spacing} from '../../theme/spacing';
import {joinSpokenParts} from '../../utils/formatText';
import {useDefaultTarget} from './useDefaultTarget';

const DirectoryRow = memo(({row}) => {
  const navigation = useNavigation();
  const target = useDefaultTarget(row);
  const {targetId, name, description, activeCount} = row;
  const activityText = activeCount > 0 ? `${activeCount} linked` : null;
  const isNamedById = name === targetId;

  return (
    <PressableRow
      spokenLabel={joinSpokenParts(
        name,
        !isNamedById && targetId,
        description,
        activityText,
      )}
      onPress={() => navigation.navigate(Route.TARGET_DETAILS, {row})}
      accessory={<FavoriteButton target={target} />}>
      {!isNamedById && (
        <AppText
          variant="monoSmall"
          tone="textSecondary"
          style={styles.targetId}>
          {targetId}
        </AppText>
      )}
      <Column isFlexible>
        <AppText
          variant={isNamedById ? 'monoBody' : 'bodyStrong'}
          numberOfLines={1}>
          {name}
        </AppText>
        {description ? (
          <SecondaryText numberOfLines={1}>{description}</SecondaryText>
        ) : null}
      </Column>
      {activityText && (
        <SecondaryText tone="receive">{activityText}</SecondaryText>
      )}
    </PressableRow>
  );
});

const renderRow = row => <DirectoryRow row={row} />;

const DirectoryRows = ({rows, list, scrollResetKey, onRefresh}) => (
  <CardList
    items={rows}
    getKey={getTargetKey}
    renderRow={renderRow}
    scrollResetKey={scrollResetKey}
    refreshing={list.isRefreshing}
    onRefresh={onRefresh}
    ListHeaderComponent={
      list.credit && (
        <AppText variant="caption" tone="textSecondary" style={styles.credit}>
          {list.credit}
        </AppText>
      )
    }
  />
);

const styles = StyleSheet.create({
  targetId: {minWidth: 40},
  credit: {paddingBottom: spacing.sm},
});

export default DirectoryRows;
