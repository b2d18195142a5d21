import {useController} from 'react-hook-form';
import {getNetwork} from '../../radio/networks';
import {capitalizeText} from '../../utils/formatText';
import NetworkSelector from '../NetworkSelector';
import SavedServerPicker from '../connection/SavedServerPicker';
import Field from './Field';
import TextField from './TextField';

/** The form fields `target.network`, `target.targetId` and `target.server`. */
const TargetFields = ({control, onSubmitEditing}) => {
  const {field: networkField} = useController({
    control,
    name: 'target.network',
  });
  const {field: serverField, fieldState: serverState} = useController({
    control,
    name: 'target.server',
  });
  const network = getNetwork(networkField.value);

  const handleNetworkChange = networkId => {
    networkField.onChange(networkId);
    // One network's password must never be sent to another's server.
    serverField.onChange('');
  };

  return (
    <>
      <Field label="Network">
        <NetworkSelector
          networkId={network.id}
          onChange={handleNetworkChange}
        />
      </Field>
      <TextField
        control={control}
        name="target.targetId"
        label={
          capitalizeText(network.targetNoun) +
          (network.hasModules ? ' and module' : '')
        }
        type="identifier"
        placeholder={network.targetExample}
        hint={network.targetHint}
        onSubmitEditing={onSubmitEditing}
      />
      {network.requiresServer ? (
        <SavedServerPicker
          networkId={network.id}
          value={serverField.value}
          errorMessage={serverState.error?.message}
          onChange={serverField.onChange}
        />
      ) : (
        <TextField
          control={control}
          name="target.server"
          label="Server (optional)"
          type="host"
          placeholder="host or host:port"
          hint="Leave it empty to use the directory’s address."
          onSubmitEditing={onSubmitEditing}
        />
      )}
    </>
  );
};

export default TargetFields;
