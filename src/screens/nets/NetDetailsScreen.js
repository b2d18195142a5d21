import moment from 'moment';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import IconButton from '../../components/IconButton';
import DetailList from '../../components/list/DetailList';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import LoadingList from '../../components/list/LoadingList';
import ReminderButton from '../../components/nets/ReminderButton';
import GateBanner from '../../components/connection/GateBanner';
import TargetSummary from '../../components/connection/TargetSummary';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {useConnect} from '../../hooks/useConnect';
import {useConnectGate} from '../../hooks/useConnectGate';
import {useNets} from '../../hooks/useNets';
import {useOpenTab} from '../../hooks/useOpenTab';
import {getShortTargetId} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {getNetwork, getTargetKey} from '../../radio/networks';
import {LoadStatus} from '../../services/constants';
import {formatDateTime, formatMinutes} from '../../utils/formatTime';
import ReminderBanner from './ReminderBanner';

const DAYS_PER_WEEK = 7;

function formatWeekdays(occurrences) {
  const weekdays = new Set(
    occurrences.map(({startsAt}) => moment(startsAt).format('ddd')),
  );
  return weekdays.size === DAYS_PER_WEEK
    ? 'Every day'
    : `Every ${[...weekdays].join(', ')}`;
}

const NetDetails = ({net, occurrences, currentTime, onPlan}) => {
  const connectTo = useConnect();
  const gate = useConnectGate(net);
  const [{startsAt}] = occurrences;
  const isLive = startsAt <= currentTime;

  return (
    <>
      <ScrollContent>
        <Card tone={isLive ? 'receive' : 'border'}>
          <AppText
            variant="sectionLabel"
            tone={isLive ? 'receive' : 'textSecondary'}>
            {isLive ? 'On now' : `Starts ${moment(startsAt).from(currentTime)}`}
          </AppText>
          <Row>
            <TargetSummary
              target={net}
              titleVariant="subtitle"
              titleLineCount={3}
            />
            <ReminderButton net={net} />
          </Row>
          {net.description ? (
            <AppText tone="textSecondary">{net.description}</AppText>
          ) : null}
        </Card>
        <ReminderBanner />
        {gate && <GateBanner gate={gate} />}
        <SectionHeader title="In your time zone" />
        <DetailList
          details={{
            [isLive ? 'Started' : 'Next']: formatDateTime(startsAt),
            Repeats: formatWeekdays(occurrences),
            Length: net.durationMin && formatMinutes(net.durationMin),
          }}
        />
        {net.alternateTargets?.length > 0 && (
          <>
            <SectionHeader title="Also join on" />
            <ListGroup>
              {net.alternateTargets.map(target => (
                <LinkRow
                  key={getTargetKey(target)}
                  icon="link-variant"
                  label={getNetwork(target.network).label}
                  value={getShortTargetId(target)}
                  onPress={() => connectTo({...target, name: net.name})}
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScrollContent>
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="calendar-edit"
            label="Plan"
            onPress={onPlan}
          />
          <Button
            icon="link-variant"
            label="Join"
            onPress={() => connectTo(net)}
          />
        </ButtonRow>
      </Footer>
    </>
  );
};

const NetDetailsScreen = ({navigation, route}) => {
  const {netId} = route.params;
  const {nets, netsState, currentTime} = useNets();
  const openTab = useOpenTab();
  const net = nets.getNet(netId);

  const renderContent = () => {
    if (net) {
      return (
        <NetDetails
          net={net}
          occurrences={nets.listNetOccurrences(netId, {
            now: currentTime,
            dayCount: DAYS_PER_WEEK + 2,
          })}
          currentTime={currentTime}
          onPlan={() => navigation.navigate(Route.PLAN_FORM, {netId})}
        />
      );
    }
    return netsState.status === LoadStatus.LOADING ? (
      <LoadingList label="Loading the net" />
    ) : (
      <EmptyState
        icon="calendar-remove-outline"
        title="No longer listed"
        message="This net has been removed from the schedule.">
        <Button label="See all nets" onPress={() => openTab(Route.NETS)} />
      </EmptyState>
    );
  };

  const editButton = net?.isOwn && (
    <IconButton
      icon="pencil-outline"
      label="Edit net"
      onPress={() => navigation.navigate(Route.NET_FORM, {netId})}
    />
  );

  return (
    <Screen title="Net" headerActions={editButton}>
      {renderContent()}
    </Screen>
  );
};

export default NetDetailsScreen;
