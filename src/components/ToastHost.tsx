import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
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
      {/* The library fixes its offset when a toast is shown, but a toast can outlive its screen. */}
      <View style={[styles.area, { bottom: insets.bottom + clearance }]}>
        <Toast
          config={TOAST_CONFIG}
          type="message"
          position="bottom"
          bottomOffset={SPACING.md}
          visibilityTime={TOAST_DURATION_MS}
        />
      </View>
    </ToastClearanceContext>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
});
