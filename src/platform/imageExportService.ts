import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { HostInstance } from 'react-native';
import { CachesDirectoryPath, mkdir, moveFile, unlink } from 'react-native-fs';
import { captureRef } from 'react-native-view-shot';

import type { ImageExportService } from '../services/ImageExportService';
import { callNative, ignoreFailure } from './callNative';
import { openShareSheet } from './openShareSheet';

/** Android derives the MIME type from the extension, and only for a name of these characters. */
function toPngFileName(fileName: string): string {
  return `${fileName.replace(/\.png$/i, '').replace(/[^\w-]+/g, '-')}.png`;
}

/**
 * Captures `view` as the only file in a directory of the internal cache, and returns its path.
 * view-shot can write to the external cache, which the share library's provider does not cover.
 */
async function capturePng(
  view: HostInstance,
  directoryName: string,
  fileName: string,
): Promise<string> {
  const directory = `${CachesDirectoryPath}/${directoryName}`;
  const path = `${directory}/${toPngFileName(fileName)}`;
  await ignoreFailure(unlink(directory));
  await mkdir(directory);
  // The `width` and `height` options would resample the image and blur its modules.
  await moveFile(await captureRef(view, { format: 'png', result: 'tmpfile' }), path);
  return path;
}

async function saveViewToGallery(view: HostInstance, fileName: string): Promise<void> {
  const path = await capturePng(view, 'gallery-export', fileName);
  try {
    await CameraRoll.saveAsset(`file://${path}`, { type: 'photo' });
  } finally {
    await ignoreFailure(unlink(path));
  }
}

/** The file stays until the next share, because the receiving app reads it after this returns. */
async function shareView(view: HostInstance, fileName: string): Promise<void> {
  const path = await callNative(
    () => capturePng(view, 'share-export', fileName),
    'fileWriteFailed',
  );
  await callNative(() => openShareSheet({ url: `file://${path}`, type: 'image/png' }));
}

export const imageExportService: ImageExportService = {
  saveViewToGallery: (view, fileName) =>
    callNative(() => saveViewToGallery(view, fileName), 'fileWriteFailed'),
  shareView,
};
