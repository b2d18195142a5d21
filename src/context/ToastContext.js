import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export const ToastContext = createContext(null);
ToastContext.displayName = 'ToastContext';

/** Returns `showToast({message, icon?, tone?, action?: {label, onPress}})`. */
export const useToast = () => useRequiredContext(ToastContext);
