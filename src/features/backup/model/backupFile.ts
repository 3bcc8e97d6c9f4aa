import {mixed, number, object} from 'yup';

import {timestampSchema} from '@/shared/lib/dates';
import {
  decodeValue,
  encodeValue,
  type StoredFormat,
} from '@/shared/storage/StoredFormat';

import {
  BackupError,
  SECTION_FORMATS,
  SECTION_NAMES,
  type Backup,
  type BackupData,
  type SectionName,
} from './Backup';
import {isBackupConsistent} from './isBackupConsistent';

export const MAX_BACKUP_MEGABYTES = 50;

const FILE_TYPE = 'aisleway-backup';

/** Of the envelope. Each section also has the version of its stored format. */
const FILE_VERSION = 1;

const envelopeSchema = object({
  version: number().oneOf([FILE_VERSION]).required(),
  createdAt: timestampSchema.required(),
  sections: mixed<Partial<Record<SectionName, unknown>>>().required(),
});

function mapSections(
  convert: (name: SectionName, format: StoredFormat<unknown>) => unknown,
): Record<string, unknown> {
  return Object.fromEntries(
    SECTION_NAMES.map(name => [name, convert(name, SECTION_FORMATS[name])]),
  );
}

export function serializeBackup({createdAt, data}: Backup): string {
  return JSON.stringify({
    type: FILE_TYPE,
    version: FILE_VERSION,
    createdAt,
    sections: mapSections((name, format) =>
      JSON.parse(encodeValue(format, data[name])),
    ),
  });
}

function parseJson(text: string): Record<string, unknown> | null {
  try {
    // `trim` also removes the byte-order mark that a text editor may add.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(
      text.includes(`"${FILE_TYPE}"`) ? 'corrupt' : 'foreign',
    );
  }
}

/** Validates and migrates the whole file. Throws a `BackupError`. */
export function parseBackup(text: string): Backup {
  const envelope = parseJson(text);
  if (envelope?.type !== FILE_TYPE) {
    throw new BackupError('foreign');
  }
  if (typeof envelope.version === 'number' && envelope.version > FILE_VERSION) {
    throw new BackupError('newerVersion');
  }
  if (!envelopeSchema.isValidSync(envelope, {strict: true})) {
    throw new BackupError('corrupt');
  }
  const data = mapSections((name, format) => {
    const sectionText = JSON.stringify(envelope.sections[name] ?? null);
    const result = decodeValue(format, sectionText);
    if (result.status !== 'decoded') {
      throw new BackupError(result.status);
    }
    return result.data;
  }) as BackupData;
  if (!isBackupConsistent(data)) {
    throw new BackupError('corrupt');
  }
  return {createdAt: envelope.createdAt, data};
}
