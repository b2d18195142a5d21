import {useRef} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useShortcut} from '../hooks/useShortcut';
import Column from './Column';
import InputFrame from './form/InputFrame';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const MAX_QUERY_LENGTH = 100;

/** `children` are the buttons beside the field. */
const SearchField = ({label, placeholder, value, onChange, children}) => {
  const inputRef = useRef(null);
  const isFocused = useIsFocused();
  useShortcut('focusSearch', () => isFocused && inputRef.current.focus());

  return (
    <Row>
      <Column isFlexible>
        <InputFrame
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={value}
          onChangeText={onChange}
          leading={<Icon name="magnify" />}
          trailing={
            value !== '' && (
              <IconButton
                icon="close"
                label="Clear search"
                tone="textSecondary"
                onPress={() => onChange('')}
              />
            )
          }
        />
      </Column>
      {children}
    </Row>
  );
};

export default SearchField;
