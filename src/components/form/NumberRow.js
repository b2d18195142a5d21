import {z} from 'zod';
import {allowBlank, createIntegerSchema} from '../../utils/schemas';
import {useAppForm} from '../../hooks/useAppForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import LinkRow from '../list/LinkRow';
import Sheet from '../Sheet';
import SubmitButton from './SubmitButton';
import TextField from './TextField';

const NumberSheet = ({label, hint, value, maximum, onChange, onClose}) => {
  const numberSchema = createIntegerSchema(
    {min: 0, max: maximum},
    `Enter a number from 0 to ${maximum}.`,
  );
  const form = useAppForm({
    schema: z.object({number: allowBlank(numberSchema)}),
    defaultValues: {number: value ? String(value) : ''},
    onSubmit: ({number}) => {
      onClose();
      onChange(number ?? 0);
    },
  });

  return (
    <Sheet title={label} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="number"
        label={`Number, 0 to ${maximum}`}
        type="number"
        hint={hint}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Done" />
    </Sheet>
  );
};

/** A row whose whole number is typed in a sheet. A blank entry is 0, which reads "None". */
const NumberRow = ({icon, ...numberProps}) => {
  const {label, value, maximum} = numberProps;
  const sheet = useDisclosure();
  const digitCount = String(maximum).length;

  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        value={value ? String(value).padStart(digitCount, '0') : 'None'}
        onPress={sheet.open}
      />
      {sheet.isOpen && <NumberSheet {...numberProps} onClose={sheet.close} />}
    </>
  );
};

export default NumberRow;
