import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../theme/spacing';
import AppText from './AppText';
import Card from './Card';
import {ICONS_BY_TONE} from './constants';
import Icon from './Icon';
import LiveText from './LiveText';
import TextButton from './TextButton';

const RESULT_TONES = ['error', 'receive'];

/** `action` is the props of an optional text button. Screen readers speak a banner that `isAlert`. */
const Banner = ({
  message,
  tone = 'warning',
  icon = ICONS_BY_TONE[tone],
  action,
  isAlert = RESULT_TONES.includes(tone),
}) => (
  <Card tone={tone} style={styles.banner}>
    <Icon name={icon} size={20} tone={tone} />
    {isAlert ? (
      <LiveText isAlert variant="secondary" style={styles.message}>
        {message}
      </LiveText>
    ) : (
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    )}
    {action && <TextButton {...action} style={styles.action} />}
  </Card>
);

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 0,
    borderRadius: radii.control,
  },
  message: {flex: 1, paddingVertical: spacing.md},
  action: {maxWidth: '35%'},
});

export default Banner;
