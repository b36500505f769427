import type { Subscribe } from '../services/Subscribe';

/** Adapts one of React Native's subscription functions to `Subscribe`. */
export function createSubscribe<Listener>(
  addListener: (listener: Listener) => { remove(): void },
): Subscribe<Listener> {
  return (listener) => {
    const subscription = addListener(listener);
    return () => subscription.remove();
  };
}
