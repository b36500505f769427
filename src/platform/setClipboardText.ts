// Metro does not defer a default import, so this one has a module of its own.
import Clipboard from '@react-native-clipboard/clipboard';

export function setClipboardText(text: string): void {
  Clipboard.setString(text);
}
