import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useStyles} from '../hooks/useStyles';
import {radii, sizes, spacing} from '../theme/spacing';
import AppText from './AppText';
import Card from './Card';
import {ICONS_BY_TONE} from './constants';
import Icon from './Icon';
import TextButton from './TextButton';
import Touchable from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Calls `onDismiss(toast)` when pressed, or once it has been shown long enough. */
const Toast = ({toast, onDismiss}) => {
  const styles = useStyles(createStyles);
  const {message, tone = 'receive', icon = ICONS_BY_TONE[tone], action} = toast;

  useEffect(() => {
    const timer = setTimeout(
      () => onDismiss(toast),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  const handleAction = () => {
    onDismiss(toast);
    action.onPress();
  };

  return (
    <Card isTinted tone={tone} style={styles.toast}>
      <Touchable
        accessibilityHint="Dismisses this message"
        onPress={() => onDismiss(toast)}
        style={styles.body}>
        <Icon name={icon} size={20} tone={tone} />
        <AppText variant="secondary" style={styles.message}>
          {message}
        </AppText>
      </Touchable>
      {action && (
        <TextButton
          label={action.label}
          onPress={handleAction}
          style={styles.action}
        />
      )}
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    toast: {
      width: '100%',
      maxWidth: sizes.formWidth,
      flexDirection: 'row',
      gap: 0,
      padding: 0,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    body: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
    },
    message: {flex: 1},
    action: {marginRight: spacing.sm},
  });

export default Toast;
