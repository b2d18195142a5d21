import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {typography} from '../theme/typography';

/** `variant` names a typography style and `tone` a theme color. */
const AppText = ({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}) => {
  const {colors} = useTheme();
  return (
    <Text
      style={[
        styles[variant],
        {color: colors[tone]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  centered: {textAlign: 'center'},
});

export default AppText;
