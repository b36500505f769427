import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { moveFile, unlink } from 'react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { imageExportService } from '../../src/platform/imageExportService';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const { saveViewToGallery, shareView } = imageExportService;
const CAPTURE_URI = 'file:///external-cache/snapshot.png';
const GALLERY_PATH = '/cache/gallery-export/code.png';
const view = { nativeTag: 12 };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(captureRef).mockResolvedValue(CAPTURE_URI);
  // As on the first export, when the directory does not exist yet.
  jest.mocked(unlink).mockRejectedValue(new Error('File does not exist'));
});

describe('saveViewToGallery', () => {
  it('captures a PNG without resampling', async () => {
    await saveViewToGallery(view, 'code.png');

    expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile' });
  });

  it.each([
    ['code.png', 'code.png'],
    ['code', 'code.png'],
    ['../Guest Wi-Fi #2', '-Guest-Wi-Fi-2.png'],
  ])('stores fileName %p as %p', async (fileName, expected) => {
    await saveViewToGallery(view, fileName);

    expect(moveFile).toHaveBeenCalledWith(CAPTURE_URI, `/cache/gallery-export/${expected}`);
  });

  it('adds the file to the gallery', async () => {
    await saveViewToGallery(view, 'code.png');

    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(`file://${GALLERY_PATH}`, { type: 'photo' });
  });

  it('deletes the file after a failed save', async () => {
    jest.mocked(CameraRoll.saveAsset).mockRejectedValue(new Error('ENOSPC'));

    await Promise.allSettled([saveViewToGallery(view, 'code.png')]);

    expect(unlink).toHaveBeenLastCalledWith(GALLERY_PATH);
  });

  it.each([
    ['captureRef', captureRef],
    ['moveFile', moveFile],
    ['saveAsset', CameraRoll.saveAsset],
  ])('rejects with fileWriteFailed when %s fails', async (_name, step) => {
    jest.mocked(step).mockRejectedValue(new Error('ENOSPC'));

    await expect(saveViewToGallery(view, 'code.png')).rejects.toMatchObject({
      code: 'fileWriteFailed',
    });
  });
});

describe('shareView', () => {
  it('shares a file in the internal cache', async () => {
    await shareView(view, 'code.png');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/share-export/code.png',
      type: 'image/png',
      failOnCancel: false,
    });
  });

  it('deletes only the previous share', async () => {
    await shareView(view, 'code.png');

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/share-export']]);
  });

  it('rejects with fileWriteFailed when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('Failed to snapshot view tag 12'));

    await expect(shareView(view, 'code.png')).rejects.toMatchObject({ code: 'fileWriteFailed' });
  });
});
