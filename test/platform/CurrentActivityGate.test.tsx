import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CurrentActivityGate } from '../../src/platform/CurrentActivityGate';
import { emitNativeEvent, NativeLauncher } from './support/nativeLauncherMock';

jest.mock('../../src/platform/specs/NativeLauncher', () =>
  jest.requireActual('./support/nativeLauncherMock'),
);

function renderGate({ activityId, currentActivityId }) {
  NativeLauncher.getCurrentActivityId.mockReturnValue(currentActivityId);
  render(
    <CurrentActivityGate activityId={activityId}>
      <Text>Home</Text>
    </CurrentActivityGate>,
  );
}

describe('CurrentActivityGate', () => {
  it('renders its children in the newest activity', () => {
    renderGate({ activityId: 2, currentActivityId: 2 });

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  it('renders nothing in an activity that was replaced before its root mounted', () => {
    renderGate({ activityId: 1, currentActivityId: 2 });

    expect(screen.queryByText('Home')).toBeNull();
  });

  it('unmounts its children when a newer activity is created', () => {
    renderGate({ activityId: 1, currentActivityId: 1 });

    NativeLauncher.getCurrentActivityId.mockReturnValue(2);
    act(() => emitNativeEvent('onActivityCreated'));

    expect(screen.queryByText('Home')).toBeNull();
  });
});
