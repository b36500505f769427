import { pick, saveDocuments } from '@react-native-documents/picker';

import { documentService } from '../../src/platform/documentService';
import { createNativeError, NativeLauncher } from './support/nativeLauncherMock';

jest.mock('../../src/platform/specs/NativeLauncher', () =>
  jest.requireActual('./support/nativeLauncherMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const TEMPORARY_URI = 'file:///cache/quoin1.tmp';
const DOCUMENT_URI = 'content://documents/1';
const document = { fileName: 'history.csv', mimeType: 'text/csv', text: 'a,b' };
const cancellation = createNativeError('OPERATION_CANCELED');

beforeEach(() => {
  jest.resetAllMocks();
  NativeLauncher.writeTemporaryTextFile.mockResolvedValue(TEMPORARY_URI);
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: DOCUMENT_URI, error: null }]);
  jest.mocked(pick).mockResolvedValue([{ uri: DOCUMENT_URI }]);
});

describe('saveTextDocument', () => {
  it('passes a temporary file to the picker', async () => {
    await documentService.saveTextDocument(document);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [TEMPORARY_URI],
      fileName: 'history.csv',
      mimeType: 'text/csv',
    });
  });

  it('keeps the text after a U+0000 character', async () => {
    await documentService.saveTextDocument({ ...document, text: 'a\0b\0c' });

    expect(NativeLauncher.writeTemporaryTextFile).toHaveBeenCalledWith('a\uFFFDb\uFFFDc');
  });

  it('returns true after a save', async () => {
    expect(await documentService.saveTextDocument(document)).toBe(true);
  });

  it('returns false when the user cancels', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(cancellation);

    expect(await documentService.saveTextDocument(document)).toBe(false);
  });

  it('rejects with fileWriteFailed when the result has an error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ error: 'No data was copied' }]);

    await expect(documentService.saveTextDocument(document)).rejects.toMatchObject({
      code: 'fileWriteFailed',
    });
  });

  it.each([
    ['a save', () => Promise.resolve([{ error: null }])],
    ['a cancellation', () => Promise.reject(cancellation)],
    ['a failure', () => Promise.reject(new Error('ENOSPC'))],
  ])('deletes the temporary file after %s', async (_outcome, implementation) => {
    jest.mocked(saveDocuments).mockImplementation(implementation);

    await Promise.allSettled([documentService.saveTextDocument(document)]);

    expect(NativeLauncher.deleteTemporaryFile).toHaveBeenCalledWith(TEMPORARY_URI);
  });

  it('succeeds when the temporary file cannot be deleted', async () => {
    NativeLauncher.deleteTemporaryFile.mockRejectedValue(createNativeError('systemCallFailed'));

    expect(await documentService.saveTextDocument(document)).toBe(true);
  });
});

describe('openTextDocument', () => {
  it('reads the picked document with the size limit', async () => {
    await documentService.openTextDocument(1_000);

    expect(NativeLauncher.readTextFile).toHaveBeenCalledWith(DOCUMENT_URI, 1_000);
  });

  it('returns the text unchanged', async () => {
    NativeLauncher.readTextFile.mockResolvedValue('\uFEFF{}\r\n');

    expect(await documentService.openTextDocument(1_000)).toBe('\uFEFF{}\r\n');
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValue(cancellation);

    expect(await documentService.openTextDocument(1_000)).toBeNull();
  });

  it('rejects with fileTooLarge past the limit', async () => {
    NativeLauncher.readTextFile.mockRejectedValue(createNativeError('fileTooLarge'));

    await expect(documentService.openTextDocument(1)).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });

  it('rejects with fileUnreadable when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(documentService.openTextDocument(1)).rejects.toMatchObject({
      code: 'fileUnreadable',
    });
  });
});
