import * as z from 'zod';

import { instantSchema } from '@/types/field-schemas';
import type { DiaryRecords } from '@/types/records';

import { BackupError } from './backup-error';

export const BACKUP_FORMAT = 'diary-backup';
export const MANIFEST_ENTRY = 'manifest.json';
export const DATA_ENTRY = 'data.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

export const TABLE_NAMES = ['places', 'visits', 'items', 'photos'] as const;

export type TableName = keyof DiaryRecords;
export type RecordCounts = Record<TableName, number>;

type DataMigration = (data: unknown) => unknown;

/** The first upgrades data.json from version 1 to 2, and so on. Append only. */
const DATA_MIGRATIONS: readonly DataMigration[] = [];

export const BACKUP_SCHEMA_VERSION = DATA_MIGRATIONS.length + 1;

const countSchema = z.int().min(0);
const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = formatSchema.extend({ schemaVersion: z.int().min(1) });
const manifestSchema = versionSchema.extend({
  createdAt: instantSchema,
  counts: z.object({
    places: countSchema,
    visits: countSchema,
    items: countSchema,
    photos: countSchema,
  }),
});

export type BackupManifest = z.output<typeof manifestSchema>;

/** Checks the version before the other fields, which a newer version may have changed. */
export function parseManifest(json: unknown): BackupManifest {
  if (!formatSchema.safeParse(json).success) throw new BackupError('notBackup');
  const { schemaVersion } = parseValue(versionSchema, json, 'manifest');
  if (schemaVersion > BACKUP_SCHEMA_VERSION) throw new BackupError('newerVersion');
  return parseValue(manifestSchema, json, 'manifest');
}

export function migrateData(
  data: unknown,
  schemaVersion: number,
  migrations = DATA_MIGRATIONS,
): unknown {
  return migrations.slice(schemaVersion - 1).reduce((result, migration) => migration(result), data);
}

/** Throws a `BackupError` that names the first invalid field below `path`. */
export function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError('invalidValue', [path, ...(result.error.issues[0]?.path ?? [])].join('.'));
}
