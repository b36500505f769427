import { getDotPath, is, safeParse } from 'valibot';

import { GRID_SIZES } from '../../constants/layout';
import { hasDuplicates } from '../../utils/collections';
import { isEncodable } from '../codes/validateDraft';
import { isLayoutValid } from '../layout/isLayoutValid';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  type Backup,
} from './backupSchema';
import { toUserData } from './toUserData';

export type BackupError = 'emptyFile' | 'notBackup' | 'truncated' | 'newerVersion' | 'invalidField';

export type BackupParseResult =
  { ok: true; backup: Backup } | { ok: false; error: BackupError; fieldPath?: string };

/** Checks the rules that span several fields. Returns the path of a field that breaks one. */
function findInconsistentField(backup: Backup): string | null {
  const { settings, records } = backup;
  const grid = GRID_SIZES.find(
    ({ columns, rows }) => columns === settings.gridColumns && rows === settings.gridRows,
  );
  if (grid === undefined) {
    return 'settings.gridColumns';
  }
  if (!isLayoutValid(toUserData(backup, []).layout, grid)) {
    return 'items';
  }
  if (hasDuplicates(records.map((record) => record.id))) {
    return 'records';
  }
  const index = records.findIndex(
    (record) => record.origin === 'created' && !isEncodable(record.rawValue),
  );
  return index === -1 ? null : `records.${index}.rawValue`;
}

/** Validates a whole backup file. */
export function parseBackup(fileText: string): BackupParseResult {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    return { ok: false, error: 'emptyFile' };
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { ok: false, error: text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'notBackup' };
  }
  if (!is(backupHeaderSchema, json)) {
    return { ok: false, error: 'notBackup' };
  }
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    return { ok: false, error: 'newerVersion' };
  }
  const result = safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) {
    return { ok: false, error: 'invalidField', fieldPath: getDotPath(result.issues[0]) ?? '' };
  }
  const fieldPath = findInconsistentField(result.output);
  return fieldPath === null
    ? { ok: true, backup: result.output }
    : { ok: false, error: 'invalidField', fieldPath };
}
