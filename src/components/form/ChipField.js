import {useController} from 'react-hook-form';
import ChipGroup from '../ChipGroup';
import Field from './Field';

/** A single choice bound to the field `name` of a form's `control`. */
const ChipField = ({control, name, label, hint, options, isScrollable}) => {
  const {field, fieldState} = useController({control, name});

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup
        label={label}
        options={options}
        isScrollable={isScrollable}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default ChipField;
