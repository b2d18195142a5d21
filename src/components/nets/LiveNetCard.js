import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useConnect} from '../../hooks/useConnect';
import {getSpokenTarget} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {spacing} from '../../theme/spacing';
import {joinParts, joinSpokenParts} from '../../utils/formatText';
import {formatTimeUntil} from '../../utils/formatTime';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import PressableRow from '../list/PressableRow';
import TargetLine from '../connection/TargetLine';

const LiveNetCard = ({occurrence: {net, endsAt}, currentTime}) => {
  const navigation = useNavigation();
  const connectTo = useConnect();
  const statusText = joinParts(
    'On now',
    net.durationMin && `${formatTimeUntil(endsAt, currentTime)} left`,
  );

  return (
    <Card tone="receive" style={styles.card}>
      <PressableRow
        spokenLabel={joinSpokenParts(getSpokenTarget(net), statusText)}
        onPress={() => navigation.navigate(Route.NET_DETAILS, {netId: net.id})}
        accessory={
          <Button
            label="Join"
            aria-label={`Join ${net.name}`}
            onPress={() => connectTo(net)}
          />
        }>
        <Column isFlexible gap="xs">
          <AppText variant="sectionLabel" tone="receive">
            {statusText}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {net.name}
          </AppText>
          <TargetLine target={net} />
        </Column>
      </PressableRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 0, paddingRight: spacing.sm},
});

export default LiveNetCard;
