// Writes the About screen's license list from the dependencies and the release bundle's packages.
// With --check, fails instead when the committed list is out of date.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { listBundledFiles } from './bundleFiles.mjs';

const OUTPUT_PATH = 'src/screens/about/licenses.json';

const readText = (filePath) => readFileSync(filePath, 'utf8');

/** What the APK contains besides npm packages. */
const NATIVE_COMPONENTS = [
  { name: 'Doto', license: 'OFL-1.1', text: readText('licenses/Doto-OFL.txt') },
  ...['AndroidX', 'Kotlin', 'Material Design Icons'].map((name) => ({
    name,
    license: 'Apache-2.0',
    text: readText('licenses/Apache-2.0.txt'),
  })),
  {
    name: 'ML Kit barcode scanning',
    license: 'ML Kit Terms of Service',
    text: 'Not open source. Its terms are at https://developers.google.com/ml-kit/terms',
  },
];

function listPackageDirectories() {
  const dependencyNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const bundledDirectories = listBundledFiles().flatMap(
    (file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  );
  return [
    ...new Set([...dependencyNames.map((name) => `node_modules/${name}`), ...bundledDirectories]),
  ].sort();
}

function readPackage(directory) {
  const { name, license } = JSON.parse(readText(`${directory}/package.json`));
  const fileName = readdirSync(directory)
    .sort()
    .find((entry) => /^licen[sc]e/i.test(entry));
  return {
    name,
    license,
    text: fileName
      ? readText(`${directory}/${fileName}`)
      : `Published under the ${license} license.`,
  };
}

const packagesByName = new Map(
  [...listPackageDirectories().map(readPackage), ...NATIVE_COMPONENTS].map((entry) => [
    entry.name,
    entry,
  ]),
);
// Most license texts differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [];

function getParagraphIndex(paragraph) {
  if (!paragraphs.includes(paragraph)) {
    paragraphs.push(paragraph);
  }
  return paragraphs.indexOf(paragraph);
}

const packages = [...packagesByName.values()]
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: text
      .trim()
      .split(/\n\s*\n/)
      .map((paragraph) => getParagraphIndex(paragraph.replace(/\s+/g, ' ').trim())),
  }));
const json = `${JSON.stringify({ packages, paragraphs }, null, 1)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, json);
} else if (json !== readText(OUTPUT_PATH)) {
  throw new Error(`${OUTPUT_PATH} is out of date. Run "npm run licenses".`);
}
console.log(`${OUTPUT_PATH} lists ${packages.length} packages`);
