import { readFileSync } from 'node:fs';

import { about } from '../../src/i18n/en/about';
import { readSourceFiles } from '../support/sourceFiles';

const readManifest = (sourceSet) =>
  readFileSync(`android/app/src/${sourceSet}/AndroidManifest.xml`, 'utf8');

describe('rule "No data leaves the device"', () => {
  it('the release manifest removes INTERNET', () => {
    expect(readManifest('release')).toMatch(/permission\.INTERNET"\s+tools:node="remove"/);
  });

  it('system backup is off', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });
});

it('rule "Offline": no source file uses a network API', () => {
  const files = [
    ...readSourceFiles('src', /\.tsx?$/),
    ...readSourceFiles('android/app/src', /\.kt$/),
  ];
  const networkFiles = files.filter(({ text }) =>
    /\bfetch\(|XMLHttpRequest|WebSocket|java\.net\.|okhttp/.test(text),
  );

  expect(networkFiles.map(({ name }) => name)).toEqual([]);
});

it('About explains every permission of the manifest', () => {
  const declarations = [
    ...readManifest('main').matchAll(
      /<uses-permission\s+android:name="android\.permission\.(\w+)"/g,
    ),
  ];
  // Android presents reading and writing storage as one permission.
  const permissionNames = declarations.map(([, name]) =>
    name.replace('READ_EXTERNAL', 'WRITE_EXTERNAL'),
  );

  expect(new Set(Object.keys(about.permissions))).toEqual(
    new Set([...permissionNames, 'ACCESS_NETWORK_STATE']),
  );
});
