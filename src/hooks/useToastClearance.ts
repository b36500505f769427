import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const ToastClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps toasts `height` dp above the navigation bar while the calling screen has focus. */
export function useToastClearance(height: number): void {
  const setClearance = useContext(ToastClearanceContext);
  useFocusEffect(useCallback(() => setClearance?.(height), [setClearance, height]));
}
