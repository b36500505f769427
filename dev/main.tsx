import '@fontsource/roboto/300.css';
import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import './preview/preview.css';

import { createRoot } from 'react-dom/client';

import { ControlPanel } from './preview/ControlPanel';
import { emulateAndroidTouch } from './preview/emulateAndroidTouch';
import { PhoneView } from './preview/PhoneView';
import { startPhone } from './preview/startPhone';

const MIN_PANEL_WINDOW_WIDTH = 800;

const parameters = new URLSearchParams(location.search);
const root = createRoot(document.getElementById('root') as HTMLElement);

if (innerWidth >= MIN_PANEL_WINDOW_WIDTH && parameters.get('panel') !== 'off') {
  root.render(<ControlPanel />);
} else {
  const phone = await startPhone(parameters);
  window.phone = phone;
  document.body.dataset.wallpaper = parameters.get('wallpaper') ?? 'sample';
  // In the capture phase, because a text input stops the propagation of key events.
  addEventListener('keydown', (event) => event.key === 'Escape' && phone.device.pressBack(), true);
  emulateAndroidTouch();
  root.render(<PhoneView phone={phone} onCommit={() => (phone.commitCount += 1)} />);
}
