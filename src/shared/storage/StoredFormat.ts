import {mixed, number, object, type Schema} from 'yup';

/** Describes the value stored under one key. */
export interface StoredFormat<Data> {
  key: string;
  schema: Schema<Data>;
  /** `migrations[0]` converts version 1 to version 2, and so on. */
  migrations?: ((data: unknown) => unknown)[];
}

export type DecodeFailure = 'corrupt' | 'newerVersion';

export type DecodeResult<Data> =
  {status: 'decoded'; data: Data} | {status: DecodeFailure};

const envelopeSchema = object({
  version: number().integer().min(1).required(),
  data: mixed().required(),
}).required();

function getCurrentVersion({
  migrations = [],
}: Pick<StoredFormat<unknown>, 'migrations'>): number {
  return migrations.length + 1;
}

export function encodeValue<Data>(
  format: StoredFormat<Data>,
  data: Data,
): string {
  return JSON.stringify({version: getCurrentVersion(format), data});
}

export function decodeValue<Data>(
  format: StoredFormat<Data>,
  text: string,
): DecodeResult<Data> {
  try {
    const {version, data} = envelopeSchema.validateSync(JSON.parse(text), {
      strict: true,
    });
    if (version > getCurrentVersion(format)) {
      return {status: 'newerVersion'};
    }
    const migratedData = (format.migrations ?? [])
      .slice(version - 1)
      .reduce<unknown>((previous, migrate) => migrate(previous), data);
    return {
      status: 'decoded',
      data: format.schema.validateSync(migratedData, {strict: true}),
    };
  } catch {
    return {status: 'corrupt'};
  }
}
