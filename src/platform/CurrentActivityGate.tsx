import { useSyncExternalStore, type ReactNode } from 'react';

import { createSubscribe } from './createSubscribe';
import { NativeLauncher } from './specs/NativeLauncher';

interface CurrentActivityGateProps {
  /** The id that the hosting activity passes to its root component. */
  activityId: number;
  children: ReactNode;
}

const subscribeToActivityCreation = createSubscribe<() => void>((listener) =>
  NativeLauncher.onActivityCreated(listener),
);

/**
 * Renders `children` only in the newest activity. Two activities can briefly share the JavaScript
 * runtime, and the older one's stores must neither drain a launch request nor write a layout.
 */
export function CurrentActivityGate({ activityId, children }: CurrentActivityGateProps): ReactNode {
  const currentActivityId = useSyncExternalStore(subscribeToActivityCreation, () =>
    NativeLauncher.getCurrentActivityId(),
  );
  return activityId === currentActivityId ? children : null;
}
