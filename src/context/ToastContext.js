import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export const ToastContext = createContext(null);
ToastContext.displayName = 'ToastContext';

/**
 * Returns `showToast({message, icon?, tone?, topic?, announcement?, action?: {label, onPress}})`.
 * A toast replaces one of the same `topic`. Its `announcement` is read aloud even
 * without a screen reader.
 */
export const useToast = () => useRequiredContext(ToastContext);
