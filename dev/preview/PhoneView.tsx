import { Profiler, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { Phone } from './startPhone';
import { SystemUi } from './SystemUi';

const INSETS = { top: 36, bottom: 24, left: 0, right: 0 };

interface PhoneViewProps {
  phone: Phone;
  onCommit: () => void;
}

export function PhoneView({ phone, onCommit }: PhoneViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>
        <Profiler id="app" onRender={onCommit}>
          <App services={phone.services} />
        </Profiler>
        <SystemUi device={phone.device} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
