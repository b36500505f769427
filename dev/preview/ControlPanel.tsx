import type { ReactNode } from 'react';

import type { DeviceState, FakeDevice } from '../fakes/device';
import { findInstalledPackage, uninstallPackage } from '../fakes/fakeApps';
import {
  getSampleApp,
  PERSONAL_PROFILE,
  SAMPLE_PIN_REQUEST,
  SAMPLE_WORK_APPS,
  WORK_PROFILE,
} from '../samples/apps';
import { pickImageUri } from './browserFiles';
import { deleteBrowserStorage } from './browserStorage';
import type { Phone } from './startPhone';

type Control = (device: FakeDevice) => void;

function getPhone(): Phone | undefined {
  return document.querySelector('iframe')?.contentWindow?.phone;
}

function restartScenario(scenario: string): Control {
  return () => {
    deleteBrowserStorage(scenario);
    location.assign(`?scenario=${scenario}`);
  };
}

/** Changes a system setting as a user would: by leaving Quoin and returning. */
function changeSetting(changes: Partial<DeviceState>): Control {
  return (device) => {
    device.pauseApp();
    device.setState(changes);
    device.resumeApp();
  };
}

function setWorkProfile(isPaused: boolean): Control {
  return (device) => {
    const personalApps = device.getState().apps.filter((app) => !app.isWorkProfile);
    device.changePackages({
      apps: [...personalApps, ...SAMPLE_WORK_APPS],
      profiles: [PERSONAL_PROFILE, { ...WORK_PROFILE, isPaused }],
    });
  };
}

function installWeather(device: FakeDevice): void {
  const app = getSampleApp('Weather');
  if (findInstalledPackage(device, app) === undefined) {
    device.changePackages({ apps: [...device.getState().apps, app] });
  }
}

async function shareImage(device: FakeDevice): Promise<void> {
  const imageUri = await pickImageUri();
  if (imageUri !== null) {
    device.queueLaunchRequest({ kind: 'sharedImage', imageUri });
  }
}

const CONTROL_GROUPS: Record<string, Record<string, Control>> = {
  Buttons: { Back: (device) => device.pressBack(), Home: (device) => device.pressHome() },
  Data: { 'Load sample data': restartScenario('sample'), Reset: restartScenario('empty') },
  Camera: {
    Grant: changeSetting({ cameraPermission: 'granted' }),
    Deny: changeSetting({ cameraPermission: 'denied' }),
  },
  'Usage Access': {
    Grant: changeSetting({ usageAccess: 'granted' }),
    Revoke: changeSetting({ usageAccess: 'denied' }),
  },
  Ads: {
    'No fill': changeSetting({ adMode: 'no-fill' }),
    Loaded: changeSetting({ adMode: 'loaded' }),
    Slow: changeSetting({ adMode: 'slow' }),
  },
  Apps: {
    'Remove Weather': (device) => uninstallPackage(device, getSampleApp('Weather')),
    'Install Weather': installWeather,
    'Work profile on': setWorkProfile(false),
    'Work profile paused': setWorkProfile(true),
  },
  'From other apps': {
    'Share a link': (device) =>
      device.queueLaunchRequest({ kind: 'sharedText', text: 'https://example.org/recipes' }),
    'Share an image': shareImage,
    'Pin a shortcut': (device) => device.queuePinRequest(SAMPLE_PIN_REQUEST),
    'Scan tile': (device) => device.queueLaunchRequest({ kind: 'scan' }),
  },
};

/** In a wide window: the app in a phone-sized frame, beside the device controls. */
export function ControlPanel(): ReactNode {
  function runControl(control: Control): void {
    const phone = getPhone();
    if (phone !== undefined) {
      control(phone.device);
    }
  }

  return (
    <div className="workbench">
      <iframe title="Phone" src={location.href} />
      <aside>
        <h1>Quoin preview</h1>
        {Object.entries(CONTROL_GROUPS).map(([groupName, controls]) => (
          <fieldset key={groupName}>
            <legend>{groupName}</legend>
            {Object.entries(controls).map(([label, control]) => (
              <button key={label} onClick={() => runControl(control)}>
                {label}
              </button>
            ))}
          </fieldset>
        ))}
      </aside>
    </div>
  );
}
