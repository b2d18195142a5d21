import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useStyles} from '../../hooks/useStyles';
import {radii, sizes, spacing} from '../../theme/spacing';
import {fonts} from '../../theme/typography';
import Row from '../Row';

/** A text input in the app's outline, between optional `leading` and `trailing` elements. */
const InputFrame = ({
  leading,
  trailing,
  isInvalid,
  isMonospace,
  onBlur,
  ...inputProps
}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Row
      style={[
        styles.frame,
        isInvalid && styles.invalid,
        isFocused && styles.focused,
      ]}>
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
          !trailing && styles.padded,
        ]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    frame: {
      paddingLeft: 14,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    invalid: {borderColor: colors.error},
    focused: {
      borderColor: colors.accent,
      outlineColor: colors.accent,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.control - 2,
      padding: 0,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 15,
    },
    padded: {paddingRight: 14},
    monospace: {fontFamily: fonts.mono},
    multiline: {
      minHeight: 112,
      paddingVertical: spacing.md,
      verticalAlign: 'top',
    },
  });

export default InputFrame;
