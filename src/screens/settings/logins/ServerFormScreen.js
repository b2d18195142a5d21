import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DeleteButton from '../../../components/DeleteButton';
import FormScreen from '../../../components/form/FormScreen';
import PasswordField from '../../../components/form/PasswordField';
import TextField from '../../../components/form/TextField';
import PublicServerSheet from '../../../components/connection/PublicServerSheet';
import {useServices} from '../../../context/ServicesContext';
import {useAppForm} from '../../../hooks/useAppForm';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useSavedServers} from '../../../hooks/useSavedServers';
import {getNetwork} from '../../../radio/networks';
import {DirectoryId} from '../../../services/constants';
import {pickTextValues} from '../../../utils/pickTextValues';
import {savedServerSchema} from '../../../utils/schemas';
import UnlockBanner from './UnlockBanner';
import {useSavedSecret} from './useSavedSecret';

const ServerFormScreen = ({route}) => {
  const {networkId, serverId} = route.params;
  const {credential, defaultPort, listsSavedServers} = getNetwork(networkId);
  const {servers} = useServices();
  const server = useSavedServers(networkId).find(({id}) => id === serverId);
  const publicServerSheet = useDisclosure();
  const form = useAppForm({
    schema: savedServerSchema,
    defaultValues: {
      network: networkId,
      ...pickTextValues({port: defaultPort, ...server}, [
        'name',
        'host',
        'port',
        'username',
        'secret',
        'node',
      ]),
    },
    onSubmit: values => servers.save({...values, id: serverId}),
  });
  const {control} = form;
  useSavedSecret(form, server?.secret);

  const handlePublicServer = publicServer => {
    publicServerSheet.close();
    ['name', 'host', 'port'].forEach(name =>
      form.setValue(name, String(publicServer[name]), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );
  };

  const deleteButton = server && (
    <DeleteButton
      label="Delete server"
      message="It and its password will be removed from all your devices."
      onConfirm={() => form.finishWith(() => servers.remove(serverId))}
    />
  );

  return (
    <FormScreen
      title={serverId ? 'Edit server' : 'Add a server'}
      form={form}
      headerActions={deleteButton}>
      <UnlockBanner />
      <AppText tone="textSecondary">{credential.help}</AppText>
      {!listsSavedServers && (
        <Button
          variant="secondary"
          icon="magnify"
          label="Find a public server"
          onPress={publicServerSheet.open}
        />
      )}
      <TextField control={control} name="name" label="Name" />
      <TextField
        control={control}
        name="host"
        label="Host"
        type="host"
        placeholder="radio.example.org"
      />
      <TextField control={control} name="port" label="Port" type="number" />
      {listsSavedServers && (
        <TextField
          control={control}
          name="node"
          label="Node number"
          type="number"
        />
      )}
      {credential.usernameLabel && (
        <TextField
          control={control}
          name="username"
          label={credential.usernameLabel}
          type="verbatim"
        />
      )}
      <PasswordField
        control={control}
        name="secret"
        label={credential.secretLabel}
        onSubmitEditing={form.submit}
      />
      {publicServerSheet.isOpen && (
        <PublicServerSheet
          title="Public servers"
          directoryId={DirectoryId.DMR_SERVERS}
          onSelect={handlePublicServer}
          onClose={publicServerSheet.close}
        />
      )}
    </FormScreen>
  );
};

export default ServerFormScreen;
