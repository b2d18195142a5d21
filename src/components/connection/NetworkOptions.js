import {useNavigation} from '@react-navigation/native';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useSettings} from '../../hooks/useSettings';
import {PROXY_MODE_LABELS} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {getNetwork} from '../../radio/networks';
import {DirectoryId} from '../../services/constants';
import {formatServerAddress} from '../../utils/serverAddress';
import Button from '../Button';
import LinkRow from '../list/LinkRow';
import ListGroup from '../list/ListGroup';
import PublicServerSheet from './PublicServerSheet';

const MasterChoice = () => {
  const [{brandMeisterServer}, updateSettings] = useSettings();
  const sheet = useDisclosure();
  const handleSelect = server => {
    sheet.close();
    updateSettings({brandMeisterServer: server && formatServerAddress(server)});
  };

  return (
    <>
      <ListGroup>
        <LinkRow
          icon="server-network"
          label="Master server"
          description={brandMeisterServer ?? 'Automatic'}
          onPress={sheet.open}
        />
      </ListGroup>
      {sheet.isOpen && (
        <PublicServerSheet
          title="Master server"
          directoryId={DirectoryId.BM_MASTERS}
          onSelect={handleSelect}
          onClose={sheet.close}>
          <Button
            variant="secondary"
            label="Choose automatically"
            onPress={() => handleSelect(null)}
          />
        </PublicServerSheet>
      )}
    </>
  );
};

const ProxyChoice = () => {
  const navigation = useNavigation();
  const [{echoLinkProxyMode}] = useSettings();
  return (
    <ListGroup>
      <LinkRow
        icon="transit-connection-variant"
        label="Proxy"
        value={PROXY_MODE_LABELS[echoLinkProxyMode]}
        onPress={() => navigation.navigate(Route.PROXY)}
      />
    </ListGroup>
  );
};

/** The choice of how to reach a network, where it has one. */
const NetworkOptions = ({networkId}) => {
  const {hasMasters, supportsProxy} = getNetwork(networkId);
  return (
    <>
      {hasMasters && <MasterChoice />}
      {supportsProxy && <ProxyChoice />}
    </>
  );
};

export default NetworkOptions;
