import type { HostInstance } from 'react-native';

/** Each method captures `view` as a PNG at its size in physical pixels. */
export interface ImageExportService {
  saveViewToGallery(view: HostInstance, fileName: string): Promise<void>;
  /** Opens the share sheet. Cancelling is not an error. */
  shareView(view: HostInstance, fileName: string): Promise<void>;
}
