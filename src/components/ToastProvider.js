import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../context/ServicesContext';
import {ToastContext} from '../context/ToastContext';
import {sizes, spacing} from '../theme/spacing';
import Toast from './Toast';

const MAX_TOAST_COUNT = 2;
const HEADER_BUTTON_WIDTH = sizes.touchTarget + spacing.sm;

const getTopic = ({topic, message}) => topic ?? message;

/** Toasts lie over the header between Back and Settings, where they never cover PTT. */
const ToastProvider = ({hasBackButton, children}) => {
  const insets = useSafeAreaInsets();
  const {announcer} = useServices();
  const [toasts, setToasts] = useState([]);

  const showToast = useCallback(
    toast => {
      if (toast.announcement) {
        announcer.announce(toast.announcement);
      } else {
        announcer.announceToScreenReader(toast.message);
      }
      setToasts(current => {
        const otherToasts = current.filter(
          other => getTopic(other) !== getTopic(toast),
        );
        return [...otherToasts, toast].slice(-MAX_TOAST_COUNT);
      });
    },
    [announcer],
  );
  const dismissToast = useCallback(
    toast => setToasts(current => current.filter(other => other !== toast)),
    [],
  );
  const position = {
    top: insets.top + spacing.sm,
    left: insets.left + (hasBackButton ? HEADER_BUTTON_WIDTH : spacing.sm),
    right: insets.right + HEADER_BUTTON_WIDTH,
  };

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.container, position]}>
        {toasts.map(toast => (
          <Toast key={getTopic(toast)} toast={toast} onDismiss={dismissToast} />
        ))}
      </View>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});

export default ToastProvider;
