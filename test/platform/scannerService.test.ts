import { readDir, unlink } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { scannerService } from '../../src/platform/scannerService';
import { createNativeError, NativeLauncher } from './support/nativeLauncherMock';

jest.mock('../../src/platform/specs/NativeLauncher', () =>
  jest.requireActual('./support/nativeLauncherMock'),
);
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const CACHE_FILE_NAMES = [
  'rn_image_picker_lib_temp_1.png',
  'rn_image_picker_lib_temp_2.png',
  'quoin1.tmp',
];
const IMAGE_URI = 'file:///cache/rn_image_picker_lib_temp_1.png';

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: IMAGE_URI }] });
  jest
    .mocked(readDir)
    .mockResolvedValue(CACHE_FILE_NAMES.map((name) => ({ name, path: `/cache/${name}` })));
});

describe('pickImage', () => {
  it('asks for one unconverted photo', async () => {
    await scannerService.pickImage();

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 1,
      assetRepresentationMode: 'current',
    });
  });

  it('returns the URI of the copy', async () => {
    expect(await scannerService.pickImage()).toBe(IMAGE_URI);
  });

  it("deletes only the picker's second copy", async () => {
    await scannerService.pickImage();

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/rn_image_picker_lib_temp_2.png']]);
  });

  it('succeeds when the second copy cannot be deleted', async () => {
    jest.mocked(unlink).mockRejectedValue(new Error('File does not exist'));

    expect(await scannerService.pickImage()).toBe(IMAGE_URI);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await scannerService.pickImage()).toBeNull();
  });

  it('rejects with fileUnreadable when the response has an error', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(scannerService.pickImage()).rejects.toMatchObject({ code: 'fileUnreadable' });
  });
});

describe('decodeTemporaryImage', () => {
  it('returns the codes that LauncherModule finds in the image', async () => {
    const codes = [{ format: 'QR_CODE', rawValue: 'Hello', displayValue: 'Hello' }];
    NativeLauncher.decodeTemporaryImage.mockImplementation(async (uri) =>
      uri === IMAGE_URI ? codes : [],
    );

    expect(await scannerService.decodeTemporaryImage(IMAGE_URI)).toEqual(codes);
  });

  it('rejects with a ServiceError for a file that is not an image', async () => {
    NativeLauncher.decodeTemporaryImage.mockRejectedValue(createNativeError('fileUnreadable'));

    await expect(scannerService.decodeTemporaryImage(IMAGE_URI)).rejects.toMatchObject({
      name: 'ServiceError',
      code: 'fileUnreadable',
    });
  });
});
