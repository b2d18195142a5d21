import {useNavigation} from '@react-navigation/native';
import ChipGroup from '../../components/ChipGroup';
import NumberRow from '../../components/form/NumberRow';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import SavedServerPicker from '../../components/connection/SavedServerPicker';
import SectionHeader from '../../components/SectionHeader';
import {useSavedServers} from '../../hooks/useSavedServers';
import {Route} from '../../navigation/constants';
import {getNetwork} from '../../radio/networks';

const ALL_MODULES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MAX_DG_ID = 99;

const ModuleChoice = ({target, modules, onChange}) => {
  const [reflector, module] = target.targetId.split(' ');
  return (
    <>
      <SectionHeader title="Module" />
      <ChipGroup
        label="Module"
        options={[...(modules || ALL_MODULES)].map(letter => ({
          value: letter,
          label: letter,
        }))}
        value={module}
        onChange={letter => onChange({targetId: `${reflector} ${letter}`})}
      />
    </>
  );
};

const DgIdChoice = ({target, onChange}) => {
  const [reflector, dgId = 0] = target.targetId.split('/');
  const handleChange = value =>
    onChange({
      targetId: getNetwork(target.network).parseTargetId(
        `${reflector}/${value}`,
      ),
    });
  return (
    <ListGroup>
      <NumberRow
        icon="account-group-outline"
        label="DG-ID"
        hint="It selects a room on reflectors that have several. Most need none."
        value={Number(dgId)}
        maximum={MAX_DG_ID}
        onChange={handleChange}
      />
    </ListGroup>
  );
};

const ServerLink = ({target}) => {
  const navigation = useNavigation();
  const savedServer = useSavedServers(target.network).find(
    ({server, node}) => server === target.server && node === target.targetId,
  );
  const openServerForm = () =>
    navigation.navigate(Route.SERVER_FORM, {
      networkId: target.network,
      serverId: savedServer.id,
    });
  return (
    savedServer && (
      <ListGroup>
        <LinkRow
          icon="pencil-outline"
          label="Edit server"
          description={target.server}
          onPress={openServerForm}
        />
      </ListGroup>
    )
  );
};

/** The parts of a target that its directory row leaves open. `onChange` receives the changed fields. */
const TargetChoices = ({target, modules, onChange}) => {
  const {hasModules, hasDgId, requiresServer, listsSavedServers} = getNetwork(
    target.network,
  );

  if (hasModules) {
    return (
      <ModuleChoice target={target} modules={modules} onChange={onChange} />
    );
  }
  if (hasDgId) {
    return <DgIdChoice target={target} onChange={onChange} />;
  }
  if (listsSavedServers) {
    return <ServerLink target={target} />;
  }
  return (
    requiresServer && (
      <SavedServerPicker
        networkId={target.network}
        value={target.server}
        onChange={server => onChange({server})}
      />
    )
  );
};

export default TargetChoices;
