import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { createTestPhone, flushPromises } from './testPhone';

const METRICS = {
  frame: { x: 0, y: 0, width: 412, height: 892 },
  insets: { top: 36, bottom: 24, left: 0, right: 0 },
};
const FRAME_MS = 20;

setUpTests();
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) }));
afterEach(() => jest.clearAllTimers());

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(flushPromises);
}

/** Runs `action`, then lets the promises and the frame that it starts finish. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
    await flushPromises();
  });
  await advanceTime(FRAME_MS);
}

export function mountApp(phone) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={phone.services} />
    </SafeAreaProvider>,
  );
}

export async function startApp(phone) {
  mountApp(phone);
  await act(flushPromises);
  await advanceTime(FRAME_MS);
  return phone;
}

/** Renders the whole app on a fake phone. `options` are those of `createTestPhone`. */
export async function renderApp(options) {
  return startApp(await createTestPhone(options));
}

export async function restartApp(phone) {
  screen.unmount();
  await startApp(phone);
}

/** Of several matches, the last one is on the topmost screen. */
export const getButton = (name) => screen.getAllByRole('button', { name }).at(-1);
export const queryButton = (name) => screen.queryByRole('button', { name });

export async function pressButtons(...names) {
  for (const name of names) {
    await runAndSettle(() => fireEvent.press(getButton(name)));
  }
}

export const pressControl = (role, name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
export const longPressButton = (name) =>
  runAndSettle(() => fireEvent(getButton(name), 'longPress'));
export const getField = (label) =>
  screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
export const typeText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(getField(label), text));
export const answerPrompt = (phone, option) =>
  runAndSettle(() => phone.device.getState().prompt.selectOption(option));

export function runAccessibilityAction(buttonName, actionName) {
  return runAndSettle(() =>
    fireEvent(getButton(buttonName), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export const enterEditMode = () => runAccessibilityAction('Menu', 'editHome');

/** Leaves the app, applies `changes` to the phone, and returns. */
export async function leaveAndReturn(phone, changes = {}) {
  await runAndSettle(() => phone.device.pauseApp());
  phone.device.setState(changes);
  await runAndSettle(() => phone.device.resumeApp());
}

export function showCodeToCamera(phone, rawValue, format = 'QR_CODE') {
  const frame = [{ format, rawValue, displayValue: null, centerX: 0.5, centerY: 0.5 }];
  return runAndSettle(() =>
    [frame, frame, frame].forEach((detections) => phone.device.events.cameraFrame.emit(detections)),
  );
}
