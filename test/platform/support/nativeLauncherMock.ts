import type { Spec } from '../../../src/platform/specs/NativeLauncher';

type EventName = Extract<keyof Spec, `on${string}`>;
type Listener = (value?: unknown) => void;

const methods = new Map<string, jest.Mock>();
const subscriptions = new Set<{ eventName: string; listener: Listener }>();

function createMethod(name: string) {
  if (!/^on[A-Z]/.test(name)) {
    return jest.fn();
  }
  return jest.fn((listener: Listener) => {
    const subscription = { eventName: name, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  });
}

/** Replaces the spec module. Each method is a mock, created on first use. */
export const NativeLauncher = new Proxy({} as Record<keyof Spec, jest.Mock>, {
  get(_target, name: string) {
    if (!methods.has(name)) {
      methods.set(name, createMethod(name));
    }
    return methods.get(name);
  },
});

export function emitNativeEvent(eventName: EventName, value?: unknown) {
  for (const subscription of [...subscriptions]) {
    if (subscription.eventName === eventName) {
      subscription.listener(value);
    }
  }
}

/** Creates an error as React Native does for a rejected native promise. */
export function createNativeError(code: string, message = 'Native call failed') {
  return Object.assign(new Error(message), { code });
}

afterEach(() => {
  methods.clear();
  subscriptions.clear();
});
