import { readFileSync } from 'node:fs';
import path from 'node:path';

export const BUNDLE_PATH = 'build/android/index.android.bundle';
export const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
export const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;

/** Lists the source files of the last built bundle, relative to the project root. */
export function listBundledFiles() {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  return sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
}
