import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme/spacing';

/** `tone` names the theme color of the outline. */
const Card = ({tone = 'border', style, ...viewProps}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors[tone]},
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});

export default Card;
