import { CachesDirectoryPath, readDir, unlink } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { ignoreFailure } from './callNative';

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The picker copies each image into the cache twice, and returns the URI of one copy. */
async function deleteOtherCopies(imageUri: string | undefined): Promise<void> {
  const files = await readDir(CachesDirectoryPath);
  const copies = files.filter(
    ({ name }) => name.startsWith(PICKER_FILE_PREFIX) && !imageUri?.endsWith(name),
  );
  await Promise.all(copies.map(({ path }) => unlink(path)));
}

export async function pickImage(): Promise<string | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    // The default converts a HEIC photo to JPEG, which decodes it at full size.
    assetRepresentationMode: 'current',
  });
  if (response.didCancel) {
    return null;
  }
  const imageUri = response.assets?.[0]?.uri;
  await ignoreFailure(deleteOtherCopies(imageUri));
  if (imageUri === undefined) {
    throw new Error(`launchImageLibrary returned no image: ${response.errorMessage}`);
  }
  return imageUri;
}
