import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSavedServers} from '../../hooks/useSavedServers';
import {Route} from '../../navigation/constants';
import Button from '../Button';
import Field from '../form/Field';
import RadioList from '../list/RadioList';

/** Chooses among the user's saved servers. `value` is a server's address. */
const SavedServerPicker = ({networkId, value, errorMessage, onChange}) => {
  const navigation = useNavigation();
  const namesByAddress = new Map(
    useSavedServers(networkId).map(({server, name}) => [server, name]),
  );
  const options = [...namesByAddress].map(([address, name]) => ({
    value: address,
    label: name,
    description: address,
  }));
  const onlyAddress = options.length === 1 ? options[0].value : null;

  useEffect(() => {
    if (!value && onlyAddress) {
      onChange(onlyAddress);
    }
  }, [value, onlyAddress, onChange]);

  return (
    <Field label="Server" errorMessage={errorMessage}>
      {options.length > 0 && (
        <RadioList
          label="Server"
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
      <Button
        variant="secondary"
        icon="plus"
        label="Add a server"
        onPress={() => navigation.navigate(Route.SERVER_FORM, {networkId})}
      />
    </Field>
  );
};

export default SavedServerPicker;
