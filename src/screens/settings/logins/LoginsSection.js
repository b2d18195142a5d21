import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../../components/list/LinkRow';
import ListGroup from '../../../components/list/ListGroup';
import SectionHeader from '../../../components/SectionHeader';
import {Route} from '../../../navigation/constants';
import {NETWORKS} from '../../../radio/networks';
import UnlockBanner from './UnlockBanner';
import {useNetworkGate} from './useNetworkGate';

const LOGIN_NETWORKS = NETWORKS.filter(({credential}) => credential);
const DMR_ID_NETWORKS = NETWORKS.filter(
  ({credential, requiresDmrId}) => !credential && requiresDmrId,
);
const CALLSIGN_NETWORKS = NETWORKS.filter(
  ({credential, requiresDmrId}) => !credential && !requiresDmrId,
);

const ReadinessRow = ({networkId, route, ...rowProps}) => {
  const navigation = useNavigation();
  const gate = useNetworkGate(networkId);
  return (
    <LinkRow
      value={gate?.status ?? 'Ready'}
      valueTone={gate ? 'warning' : 'receive'}
      onPress={() => navigation.navigate(...route)}
      {...rowProps}
    />
  );
};

/** One row for `networks` that have no login and the same needs. */
const NoLoginRow = ({networks}) => (
  <ReadinessRow
    icon="card-account-details-outline"
    label={[...new Set(networks.map(({family}) => family))].join(', ')}
    networkId={networks.find(({allowsListener}) => !allowsListener).id}
    route={[Route.STATION]}
  />
);

const LoginsSection = () => (
  <>
    <SectionHeader title="Network logins" />
    <UnlockBanner />
    <ListGroup>
      {LOGIN_NETWORKS.map(({id, label}) => (
        <ReadinessRow
          key={id}
          icon="key-outline"
          label={label}
          networkId={id}
          route={[Route.NETWORK_LOGIN, {networkId: id}]}
        />
      ))}
      <NoLoginRow networks={CALLSIGN_NETWORKS} />
      <NoLoginRow networks={DMR_ID_NETWORKS} />
    </ListGroup>
  </>
);

export default LoginsSection;
