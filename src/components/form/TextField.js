import {useController} from 'react-hook-form';
import Field from './Field';
import InputFrame from './InputFrame';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};

const INPUT_PROPS_BY_TYPE = {
  text: {},
  multiline: {multiline: true},
  verbatim: VERBATIM,
  email: {...VERBATIM, inputMode: 'email', autoComplete: 'email'},
  host: {...VERBATIM, inputMode: 'url', isMonospace: true},
  number: {inputMode: 'numeric', isMonospace: true},
  numericText: {
    ...VERBATIM,
    keyboardType: 'numbers-and-punctuation',
    isMonospace: true,
  },
  identifier: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    isMonospace: true,
  },
};

/** A text input bound to the field `name` of a form's `control`. */
const TextField = ({
  control,
  name,
  label,
  hint,
  type = 'text',
  ...inputProps
}) => {
  const {field, fieldState} = useController({control, name});

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputFrame
        ref={field.ref}
        aria-label={label}
        autoComplete="off"
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...INPUT_PROPS_BY_TYPE[type]}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
