import { create as createQrSymbol } from 'qrcode';

export const ERROR_CORRECTION_LEVEL = 'M';
const QUIET_ZONE_MODULE_COUNT = 4;
const EXPORT_SIZE_PX = 1024;

/** Returns the number of modules on one side of the symbol, without its quiet zone. */
export function getModuleCount(rawValue: string): number {
  // The mask does not affect the size. Fixing it skips the slowest step of encoding.
  return createQrSymbol(rawValue, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL, maskPattern: 0 })
    .modules.size;
}

/** Returns the quiet zone in SVG units, in which the symbol alone measures `svgSize`. */
export function getQuietZone(svgSize: number, moduleCount: number): number {
  return (QUIET_ZONE_MODULE_COUNT * svgSize) / moduleCount;
}

/** Returns the size in dp of a view that measures `EXPORT_SIZE_PX` physical pixels. */
export function getExportSize(pixelRatio: number): number {
  return EXPORT_SIZE_PX / pixelRatio;
}
