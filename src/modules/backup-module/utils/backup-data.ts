import * as z from 'zod';

import { MAX_PHOTOS_PER_VISIT } from '@/constants/limits';
import {
  itemSchema,
  photoSchema,
  placeSchema,
  settingsSchema,
  visitSchema,
  type DiaryRecords,
  type Settings,
} from '@/types/records';

import { BackupError } from './backup-error';
import { parseValue, TABLE_NAMES, type RecordCounts, type TableName } from './backup-format';
import type { Task } from './task';

export interface BackupData extends DiaryRecords {
  settings: Settings;
}

type RecordCheck<Value> = (record: Value, path: string) => void;

const MAX_PHOTO_COUNTS = { visit: MAX_PHOTOS_PER_VISIT, item: 1 };

const tableSchema = z.custom<unknown[]>(Array.isArray);
const dataSchema = z.object({
  places: tableSchema,
  visits: tableSchema,
  items: tableSchema,
  photos: tableSchema,
  settings: z.looseObject({}),
});

/** Validates the content of data.json: its `counts`, every record and every reference. */
export async function parseBackupData(
  json: unknown,
  counts: RecordCounts,
  task: Task,
): Promise<BackupData> {
  const data = parseValue(dataSchema, json, 'data');
  const miscountedTable = TABLE_NAMES.find((table) => data[table].length !== counts[table]);
  if (miscountedTable) throw new BackupError('countMismatch', miscountedTable);

  const totalCount = TABLE_NAMES.reduce((sum, table) => sum + counts[table], 0);
  let completedCount = 0;

  async function parseTable<Value extends { id: string }>(
    table: TableName,
    schema: z.ZodType<Value>,
    checkRecord: RecordCheck<Value>,
  ): Promise<Map<string, Value>> {
    const records = new Map<string, Value>();
    for (const [index, value] of data[table].entries()) {
      const path = `${table}[${index}]`;
      const fields = omitNullFields(value);
      // Releasing each parsed value keeps one copy of the diary in memory, not two.
      data[table][index] = null;
      // Records without a sortIndex keep the order that they have in the file.
      fields.sortIndex ??= index;
      const record = parseValue(schema, fields, path);
      if (records.has(record.id)) throw new BackupError('duplicateId', `${path}.id`);
      checkRecord(record, path);
      records.set(record.id, record);
      task.setProgress({ stage: 'checking', completedCount: ++completedCount, totalCount });
      await task.yieldIfDue();
    }
    return records;
  }

  const externalIds = new Set<string>();
  const places = await parseTable('places', placeSchema, ({ externalId }, path) => {
    if (externalId === null) return;
    if (externalIds.has(externalId)) throw new BackupError('duplicateId', `${path}.externalId`);
    externalIds.add(externalId);
  });

  const visits = await parseTable('visits', visitSchema, ({ placeId }, path) =>
    assertReference(places.has(placeId), `${path}.placeId`),
  );

  const items = await parseTable('items', itemSchema, ({ visitId, placeId }, path) => {
    assertReference(visits.has(visitId), `${path}.visitId`);
    assertReference(visits.get(visitId)?.placeId === placeId, `${path}.placeId`);
  });

  const photoCounts = new Map<string, number>();
  const photos = await parseTable('photos', photoSchema, ({ ownerType, ownerId }, path) => {
    assertReference((ownerType === 'visit' ? visits : items).has(ownerId), `${path}.ownerId`);
    const ownerKey = `${ownerType} ${ownerId}`;
    const photoCount = (photoCounts.get(ownerKey) ?? 0) + 1;
    if (photoCount > MAX_PHOTO_COUNTS[ownerType]) throw new BackupError('tooManyPhotos', path);
    photoCounts.set(ownerKey, photoCount);
  });

  return {
    places: [...places.values()],
    visits: [...visits.values()],
    items: [...items.values()],
    photos: [...photos.values()],
    settings: parseValue(settingsSchema, omitNullFields(data.settings), 'settings'),
  };
}

function assertReference(isValid: boolean, path: string): void {
  if (!isValid) throw new BackupError('danglingReference', path);
}

/** Treats a null field as a missing one, so that it takes its default. */
function omitNullFields(value: unknown): Record<string, unknown> {
  const fields: Record<string, unknown> = { ...(value as object) };
  for (const name in fields) fields[name] ??= undefined;
  return fields;
}
