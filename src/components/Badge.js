import {StyleSheet, View} from 'react-native';
import {getTint} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';
import AppText from './AppText';

const Badge = ({label, color}) => (
  <View style={[styles.badge, {backgroundColor: getTint(color)}]}>
    <AppText variant="captionStrong" style={{color}}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});

export default Badge;
