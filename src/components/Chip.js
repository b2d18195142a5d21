import {StyleSheet, View} from 'react-native';
import {useStyles} from '../hooks/useStyles';
import {radii, sizes, spacing} from '../theme/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Chip = ({label, icon, isSelected = false, ...touchableProps}) => {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'onAccentFill' : 'text';

  return (
    <Touchable
      aria-label={label}
      style={styles.touchTarget}
      {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="secondaryStrong" tone={tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    touchTarget: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      borderRadius: radii.pill,
      outlineOffset: -2,
    },
    chip: {
      minHeight: 36,
      minWidth: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 14,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.accentFill,
      backgroundColor: colors.accentFill,
    },
  });

export default Chip;
