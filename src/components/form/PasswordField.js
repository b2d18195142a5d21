import {useState} from 'react';
import IconButton from '../IconButton';
import TextField from './TextField';

const PasswordField = fieldProps => {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      type="verbatim"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          tone="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
