import type { IntentService } from '../services/IntentService';
import type { WifiPayload } from '../types/payloads';
import { callNative } from './callNative';
import { openShareSheet } from './openShareSheet';
import { NativeLauncher } from './specs/NativeLauncher';

// The system dialog accepts only ASCII passphrases.
const WPA_PASSPHRASE = /^[ -~]{8,63}$/;
const SAE_PASSPHRASE = /^[ -~]{1,63}$/;

function canUseSystemDialog({ security, password }: WifiPayload): boolean {
  switch (security) {
    case 'nopass':
      return true;
    case 'WPA':
      return WPA_PASSPHRASE.test(password ?? '');
    case 'SAE':
      return SAE_PASSPHRASE.test(password ?? '');
    case 'WEP':
    case 'EAP':
      return false;
  }
}

export const intentService: IntentService = {
  openUri: (uri) => callNative(() => NativeLauncher.openUri(uri)),
  searchWeb: (query) => callNative(() => NativeLauncher.searchWeb(query)),
  insertContact: (contact) => callNative(() => NativeLauncher.insertContact(contact)),
  insertEvent: (event) => callNative(() => NativeLauncher.insertEvent(event)),
  async joinNetwork(network) {
    if (!canUseSystemDialog(network)) {
      return 'unsupported';
    }
    return callNative(() => NativeLauncher.joinNetwork(network));
  },
  openWifiSettings: () => callNative(() => NativeLauncher.openWifiSettings()),
  shareText: (text) => callNative(() => openShareSheet({ message: text })),
};
