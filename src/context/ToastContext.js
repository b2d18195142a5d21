import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export const ToastContext = createContext(null);
ToastContext.displayName = 'ToastContext';

/**
 * Returns `showToast({message, icon?, tone?, isSpoken?, action?: {label, onPress}})`.
 * A toast that `isSpoken` is read aloud even without a screen reader.
 */
export const useToast = () => useRequiredContext(ToastContext);
