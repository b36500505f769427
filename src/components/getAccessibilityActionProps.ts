import type { AccessibilityProps } from 'react-native';

export interface NamedAction {
  name: string;
  label: string;
  run(): void;
}

/** Returns the props that offer `actions` in TalkBack's actions menu. */
export function getAccessibilityActionProps(actions: NamedAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
