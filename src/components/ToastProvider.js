import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../context/ServicesContext';
import {ToastContext} from '../context/ToastContext';
import {useStyles} from '../hooks/useStyles';
import {radii, sizes, spacing} from '../theme/spacing';
import Banner from './Banner';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const MAX_TOAST_COUNT = 2;

const Toast = ({toast, onDismiss}) => {
  const styles = useStyles(createStyles);
  const {message, icon, tone = 'receive', action} = toast;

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
    <View style={[styles.toast, !action && styles.passive]}>
      <Banner
        isAlert={false}
        message={message}
        icon={icon}
        tone={tone}
        action={action && {label: action.label, onPress: handleAction}}
      />
    </View>
  );
};

/** Toasts lie over the header, where they never cover PTT. A new one replaces one of its tone. */
const ToastProvider = ({children}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {announcer} = useServices();
  const [toasts, setToasts] = useState([]);

  const showToast = useCallback(
    toast => {
      if (toast.isSpoken) {
        announcer.announce(toast.message);
      } else {
        announcer.announceToScreenReader(toast.message);
      }
      setToasts(current =>
        [...current.filter(({tone}) => tone !== toast.tone), toast].slice(
          -MAX_TOAST_COUNT,
        ),
      );
    },
    [announcer],
  );
  const dismissToast = useCallback(
    toast => setToasts(current => current.filter(other => other !== toast)),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.container, {top: insets.top + spacing.sm}]}>
        {toasts.map(toast => (
          <Toast key={toast.message} toast={toast} onDismiss={dismissToast} />
        ))}
      </View>
    </ToastContext>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      alignItems: 'center',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    toast: {
      width: '100%',
      maxWidth: sizes.formWidth,
      borderRadius: radii.control,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    passive: {pointerEvents: 'none'},
  });

export default ToastProvider;
