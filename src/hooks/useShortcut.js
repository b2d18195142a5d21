import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../context/ServicesContext';

/** Calls `listener` for the keyboard shortcut named `action`, where the device has shortcuts. */
export function useShortcut(action, listener) {
  const {desktopWindow} = useServices();
  const handleShortcut = useEffectEvent(shortcut => {
    if (shortcut.action === action) {
      listener(shortcut);
    }
  });

  useEffect(
    () => desktopWindow?.onShortcut(shortcut => handleShortcut(shortcut)),
    [desktopWindow],
  );
}
