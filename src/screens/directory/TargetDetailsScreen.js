import {useState} from 'react';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Footer from '../../components/Footer';
import DetailList from '../../components/list/DetailList';
import ListGroup from '../../components/list/ListGroup';
import NetRow from '../../components/nets/NetRow';
import FavoriteButton from '../../components/connection/FavoriteButton';
import GateBanner from '../../components/connection/GateBanner';
import NetworkOptions from '../../components/connection/NetworkOptions';
import TargetSummary from '../../components/connection/TargetSummary';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {useConnect} from '../../hooks/useConnect';
import {useConnectGate} from '../../hooks/useConnectGate';
import {useNets} from '../../hooks/useNets';
import {useObservable} from '../../hooks/useObservable';
import {getNetwork, getTargetKey, getTargetNote} from '../../radio/networks';
import {selectActiveTarget} from '../../store/connectionSlice';
import {capitalizeText} from '../../utils/formatText';
import TargetChoices from './TargetChoices';
import {useDefaultTarget} from './useDefaultTarget';

const StationInfo = () => {
  const text = useObservable(useServices().radio.stationInfo);
  return text ? (
    <>
      <SectionHeader title="From the other end" />
      <Card>
        <AppText selectable variant="monoSmall">
          {text}
        </AppText>
      </Card>
    </>
  ) : null;
};

const NetsAtTarget = ({row}) => {
  const {nets, currentTime} = useNets();
  const occurrences = nets.listNetsAtTarget(row, {now: currentTime});
  return (
    occurrences.length > 0 && (
      <>
        <SectionHeader title="Nets held here" />
        <ListGroup>
          {occurrences.map(occurrence => (
            <NetRow key={occurrence.id} occurrence={occurrence} showsWeekday />
          ))}
        </ListGroup>
      </>
    )
  );
};

const TargetDetailsScreen = ({route}) => {
  const {row} = route.params;
  const [choices, setChoices] = useState({});
  const target = {...useDefaultTarget(row), ...choices};
  const gate = useConnectGate(target);
  const connectTo = useConnect();
  const activeTarget = useSelector(selectActiveTarget);
  const isActive =
    activeTarget !== null &&
    getTargetKey(activeTarget) === getTargetKey(target);
  const {label, targetNoun} = getNetwork(row.network);
  const note = getTargetNote(target);

  return (
    <Screen title={capitalizeText(targetNoun)}>
      <ScrollContent>
        <Card>
          <Row>
            <TargetSummary
              target={target}
              titleVariant="subtitle"
              titleLineCount={3}
            />
            <FavoriteButton target={target} />
          </Row>
          {row.description ? (
            <AppText tone="textSecondary">{row.description}</AppText>
          ) : null}
          {row.activeCount > 0 && (
            <SecondaryText tone="receive">{`${row.activeCount} linked`}</SecondaryText>
          )}
        </Card>
        {gate && <GateBanner gate={gate} />}
        {note && <Banner tone="accent" message={note} />}
        <TargetChoices
          target={target}
          modules={row.modules}
          onChange={changes => setChoices({...choices, ...changes})}
        />
        <NetworkOptions networkId={row.network} />
        {isActive && <StationInfo />}
        <NetsAtTarget row={row} />
        <SectionHeader title="Details" />
        <DetailList
          details={{
            Network: label,
            Server: target.server,
            'Your setup': gate?.status ?? 'Ready',
          }}
        />
      </ScrollContent>
      <Footer>
        <Button
          icon="link-variant"
          label={isActive ? 'Go to Connect' : 'Connect'}
          disabled={gate !== null}
          onPress={() => connectTo(target)}
        />
      </Footer>
    </Screen>
  );
};

export default TargetDetailsScreen;
