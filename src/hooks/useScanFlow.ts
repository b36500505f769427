import { getDecodedValue } from '../domain/codes/createCodeRecord';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { attemptServiceCall } from '../services/attemptServiceCall';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import type { DecodedCode, ScanOutcome } from '../types/codes';
import { removeDuplicates } from '../utils/collections';
import { useNotifier } from './useNotifier';

export interface ScanFlow {
  /** Vibrates, counts and saves a scan. Returns the params of its result screen. */
  recordScan(code: DecodedCode, source: 'camera' | 'image'): ScanOutcome;
  /** Decodes a temporary image, then opens the result or, for several codes, the chooser. */
  scanImage(imageUri: string): Promise<void>;
}

export function useScanFlow(): ScanFlow {
  const { haptics, scanner } = useServices();
  const { codesStore, settingsStore } = useStores();
  const navigation = useRootNavigation();
  const { showError } = useNotifier();

  function recordScan(code: DecodedCode, source: 'camera' | 'image'): ScanOutcome {
    if (settingsStore.getState().settings.vibrate) {
      haptics.playScanVibration();
    }
    return codesStore.getState().saveScan(code, source);
  }

  async function scanImage(imageUri: string): Promise<void> {
    const result = await attemptServiceCall(() => scanner.decodeTemporaryImage(imageUri));
    const codes = result.ok ? removeDuplicates(result.value, getDecodedValue) : [];
    const [firstCode] = codes;
    if (firstCode === undefined) {
      showError('noCodeFound');
    } else if (codes.length === 1) {
      navigation.push('ScanResult', recordScan(firstCode, 'image'));
    } else {
      navigation.push('CodeChooser', { codes });
    }
  }

  return { recordScan, scanImage };
}
