// Builds the Android release bundle with Metro and hermesc, and checks its size and contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { BUNDLE_PATH, BYTECODE_PATH, listBundledFiles, SOURCE_MAP_PATH } from './bundleFiles.mjs';

const MAX_BYTECODE_BYTE_COUNT = 4_700_000;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
execFileSync(
  process.execPath,
  [
    'node_modules/react-native/cli.js',
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    '--assets-dest=build/android/res',
  ],
  { stdio: 'inherit' },
);
// The same flags as React Native's Gradle plugin.
execFileSync(
  `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  ['-w', '-emit-binary', '-O', '-output-source-map', '-out', BYTECODE_PATH, BUNDLE_PATH],
  { stdio: 'inherit' },
);

const toolingFiles = listBundledFiles().filter((file) => /^(dev|test|bench)\//.test(file));
if (toolingFiles.length > 0) {
  throw new Error(`The release bundle contains development files: ${toolingFiles.join(', ')}`);
}
const byteCount = statSync(BYTECODE_PATH).size;
if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
  throw new Error(
    `Bytecode must be at most ${MAX_BYTECODE_BYTE_COUNT} bytes, received ${byteCount}`,
  );
}
console.log(`Release bytecode: ${byteCount} bytes, with no development files`);
