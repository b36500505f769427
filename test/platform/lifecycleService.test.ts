import { BackHandler, DeviceEventEmitter } from 'react-native';

import { lifecycleService } from '../../src/platform/lifecycleService';
import { emitNativeEvent } from './support/nativeLauncherMock';

jest.mock('../../src/platform/specs/NativeLauncher', () =>
  jest.requireActual('./support/nativeLauncherMock'),
);

afterEach(() => jest.restoreAllMocks());

describe('lifecycleService', () => {
  it.each([true, false])('reports a Home press with wasInForeground %p', (wasInForeground) => {
    const listener = jest.fn();
    lifecycleService.onHomePress(listener);

    emitNativeEvent('onHomePressed', wasInForeground);

    expect(listener).toHaveBeenCalledWith({ wasInForeground });
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('after a listener returns %p, passes Back to Android %i times', (isConsumed, callCount) => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    const unsubscribe = lifecycleService.onBackPress(() => isConsumed);

    DeviceEventEmitter.emit('hardwareBackPress');
    unsubscribe();

    expect(exitApp).toHaveBeenCalledTimes(callCount);
  });
});
