import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {getFaintTint} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';

/** `tone` names the theme color of the outline and, with `isTinted`, of the fill. */
const Card = ({
  tone = 'border',
  isTinted = false,
  style,
  children,
  ...viewProps
}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors[tone]},
        style,
      ]}
      {...viewProps}>
      {isTinted && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.tint,
            {backgroundColor: getFaintTint(colors[tone])},
          ]}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  tint: {borderRadius: radii.card - 1},
});

export default Card;
