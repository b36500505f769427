import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';

import type { DocumentService, TextDocument } from '../services/DocumentService';
import { callNative, ignoreFailure } from './callNative';
import { NativeLauncher } from './specs/NativeLauncher';

/** Returns the picker's first result, or null when the user cancels. */
async function getFirstResult<Item>(results: Promise<[Item, ...Item[]]>): Promise<Item | null> {
  try {
    return (await results)[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function saveTextDocument({ fileName, mimeType, text }: TextDocument): Promise<boolean> {
  // React Native truncates a string argument at U+0000, which a scanned value can contain.
  const sourceUri = await NativeLauncher.writeTemporaryTextFile(text.replaceAll('\0', '\uFFFD'));
  try {
    const result = await getFirstResult(
      saveDocuments({ sourceUris: [sourceUri], fileName, mimeType }),
    );
    if (result?.error) {
      throw new Error(`saveDocuments failed for ${fileName}: ${result.error}`);
    }
    return result !== null;
  } finally {
    await ignoreFailure(NativeLauncher.deleteTemporaryFile(sourceUri));
  }
}

async function openTextDocument(maxByteCount: number): Promise<string | null> {
  // No type filter: providers disagree on the MIME type of a JSON file.
  const document = await getFirstResult(pick({ mode: 'open' }));
  return document === null ? null : NativeLauncher.readTextFile(document.uri, maxByteCount);
}

export const documentService: DocumentService = {
  saveTextDocument: (document) => callNative(() => saveTextDocument(document), 'fileWriteFailed'),
  openTextDocument: (maxByteCount) =>
    callNative(() => openTextDocument(maxByteCount), 'fileUnreadable'),
};
