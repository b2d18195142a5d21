import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, sizes, spacing} from '../theme/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {fill: 'accentFill', tone: 'onAccentFill'},
  secondary: {fill: 'surfaceRaised', outline: 'border', tone: 'text'},
  caution: {fill: 'surfaceRaised', outline: 'border', tone: 'error'},
  destructive: {fill: 'errorFill', tone: 'onAccentFill'},
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {fill, outline = fill, tone} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        {backgroundColor: colors[fill], borderColor: colors[outline]},
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});

export default Button;
