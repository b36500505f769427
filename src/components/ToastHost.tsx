import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SPACING } from '../constants/dimensions';
import { TOAST_DURATION_MS } from '../constants/timing';
import { ToastClearanceContext } from '../hooks/useToastClearance';
import { ToastMessage, type ToastContent } from './ToastMessage';

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

let latestContent: ToastContent | null = null;

/** A toast with `onUndo` stays until `hideToast`. */
export function showToast(content: ToastContent): void {
  latestContent = content;
  // The window does not resize for the keyboard, which would cover the toast.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ props: content, autoHide: content.onUndo === undefined });
}

/** Hides the toast unless another one has replaced it. */
export function hideToast(content: ToastContent): void {
  if (content === latestContent) {
    Toast.hide();
  }
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [clearance, setClearance] = useState(0);
  return (
    <ToastClearanceContext value={setClearance}>
      {children}
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={insets.bottom + clearance + SPACING.md}
        visibilityTime={TOAST_DURATION_MS}
      />
    </ToastClearanceContext>
  );
}
