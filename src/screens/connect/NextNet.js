import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ListGroup from '../../components/list/ListGroup';
import PressableRow from '../../components/list/PressableRow';
import LiveNetCard from '../../components/nets/LiveNetCard';
import ReminderButton from '../../components/nets/ReminderButton';
import NetworkBadge from '../../components/NetworkBadge';
import SecondaryText from '../../components/SecondaryText';
import SectionHeader from '../../components/SectionHeader';
import {useNets} from '../../hooks/useNets';
import {Route} from '../../navigation/constants';
import {joinParts, joinSpokenParts} from '../../utils/formatText';
import {formatLocalTime, formatTimeUntil} from '../../utils/formatTime';

const NextNet = () => {
  const navigation = useNavigation();
  const {nets, currentTime} = useNets();
  const [occurrence] = nets.listOccurrences({now: currentTime, dayCount: 2});
  if (!occurrence) {
    return null;
  }
  const {net, startsAt} = occurrence;
  const startText = joinParts(
    `Starts in ${formatTimeUntil(startsAt, currentTime)}`,
    formatLocalTime(startsAt),
  );

  return (
    <>
      <SectionHeader
        title="Next net"
        action={{
          label: 'All nets',
          onPress: () => navigation.navigate(Route.NETS),
        }}
      />
      {startsAt <= currentTime ? (
        <LiveNetCard occurrence={occurrence} currentTime={currentTime} />
      ) : (
        <ListGroup>
          <PressableRow
            spokenLabel={joinSpokenParts(net.name, startText)}
            onPress={() =>
              navigation.navigate(Route.NET_DETAILS, {netId: net.id})
            }
            accessory={<ReminderButton net={net} />}>
            <Column isFlexible>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {net.name}
              </AppText>
              <SecondaryText>{startText}</SecondaryText>
            </Column>
            <NetworkBadge networkId={net.network} />
          </PressableRow>
        </ListGroup>
      )}
    </>
  );
};

export default NextNet;
