import type { ClipboardService } from '../services/ClipboardService';
import { callNative } from './callNative';
import { setClipboardText } from './setClipboardText';
import { NativeLauncher } from './specs/NativeLauncher';

export const clipboardService: ClipboardService = {
  copyText: (text) => callNative(() => setClipboardText(text)),
  copySensitiveText: (text) => callNative(() => NativeLauncher.copySensitiveText(text)),
};
