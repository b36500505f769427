import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function readSourceFiles(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => ({ name, text: readFileSync(path.join(directory, name), 'utf8') }));
}
