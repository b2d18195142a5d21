import {useController} from 'react-hook-form';
import CheckboxRow from '../list/CheckboxRow';
import ListGroup from '../list/ListGroup';
import Field from './Field';
import TextField from './TextField';

/** The form fields `callsign` and `licensed`. Changing the callsign asks for the licence again. */
const LicenceFields = ({control}) => {
  const {field: callsignField} = useController({control, name: 'callsign'});
  const {field, fieldState} = useController({control, name: 'licensed'});

  const handleCallsignChange = text => {
    callsignField.onChange(text);
    field.onChange(false);
  };

  return (
    <>
      <TextField
        control={control}
        name="callsign"
        label="Callsign"
        type="identifier"
        onChangeText={handleCallsignChange}
      />
      <Field errorMessage={fieldState.error?.message}>
        <ListGroup>
          <CheckboxRow
            label="I hold a valid amateur licence for this callsign"
            value={field.value}
            onChange={field.onChange}
          />
        </ListGroup>
      </Field>
    </>
  );
};

export default LicenceFields;
