import {useNavigation} from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import NumberRow from '../../../components/form/NumberRow';
import LinkRow from '../../../components/list/LinkRow';
import ListGroup from '../../../components/list/ListGroup';
import GateBanner from '../../../components/connection/GateBanner';
import NetworkOptions from '../../../components/connection/NetworkOptions';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import {useSavedServers} from '../../../hooks/useSavedServers';
import {useDeviceSettings} from '../../../hooks/useSettings';
import {Route} from '../../../navigation/constants';
import {GateReason} from '../../../radio/constants';
import {getNetwork} from '../../../radio/networks';
import SecretScreen from './SecretScreen';
import UnlockBanner from './UnlockBanner';
import {useNetworkGate} from './useNetworkGate';

const STATION_GATE_REASONS = [
  GateReason.CALLSIGN_REQUIRED,
  GateReason.DMR_ID_REQUIRED,
];

const MAX_DMR_ID_SUFFIX = 99;

const DmrIdSuffix = () => {
  const [{dmrIdSuffix}, updateDeviceSettings] = useDeviceSettings();
  return (
    <ListGroup>
      <NumberRow
        icon="numeric"
        label="DMR ID suffix"
        hint="Give each device and hotspot its own suffix, so that they can be connected together."
        value={dmrIdSuffix}
        maximum={MAX_DMR_ID_SUFFIX}
        onChange={suffix => updateDeviceSettings({dmrIdSuffix: suffix || null})}
      />
    </ListGroup>
  );
};

const FurtherSettings = ({network}) => {
  const gate = useNetworkGate(network.id);
  return (
    <>
      {STATION_GATE_REASONS.includes(gate?.gateReason) && (
        <GateBanner gate={gate} />
      )}
      <NetworkOptions networkId={network.id} />
      {network.usesDmrIdSuffix && <DmrIdSuffix />}
    </>
  );
};

const SavedServers = ({network}) => {
  const navigation = useNavigation();
  const servers = useSavedServers(network.id);
  const openServerForm = serverId =>
    navigation.navigate(Route.SERVER_FORM, {networkId: network.id, serverId});

  return (
    <Screen title={network.label}>
      <ScrollContent isForm>
        <UnlockBanner />
        <AppText tone="textSecondary">{network.credential.help}</AppText>
        {servers.length > 0 && (
          <ListGroup>
            {servers.map(({id, name, server, secret}) => (
              <LinkRow
                key={id}
                icon="server-network"
                label={name}
                description={server}
                value={secret ? 'Ready' : 'Needs password'}
                valueTone={secret ? 'receive' : 'warning'}
                onPress={() => openServerForm(id)}
              />
            ))}
          </ListGroup>
        )}
        <Button
          icon="plus"
          label="Add a server"
          onPress={() => openServerForm()}
        />
        <FurtherSettings network={network} />
      </ScrollContent>
    </Screen>
  );
};

const NetworkLoginScreen = ({route}) => {
  const network = getNetwork(route.params.networkId);
  const {secretLabel, help, isPerServer} = network.credential;

  return isPerServer ? (
    <SavedServers network={network} />
  ) : (
    <SecretScreen
      title={network.label}
      secretName={network.id}
      label={secretLabel}
      help={help}>
      <FurtherSettings network={network} />
    </SecretScreen>
  );
};

export default NetworkLoginScreen;
