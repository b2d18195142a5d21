import {StyleSheet} from 'react-native';
import {useStyles} from '../hooks/useStyles';
import {radii, sizes} from '../theme/spacing';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is 'plain', 'raised' (round) or 'outlined' (beside a search field). */
const IconButton = ({
  icon,
  label,
  tone = 'text',
  variant = 'plain',
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      style={[styles.plain, styles[variant], style]}
      {...touchableProps}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    plain: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    raised: {backgroundColor: colors.surfaceRaised},
    outlined: {
      width: sizes.control,
      height: sizes.control,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });

export default IconButton;
