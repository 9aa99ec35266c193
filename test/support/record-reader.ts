import type { SqlExecutor } from '@/adapters/sql-connection';
import { RECORD_COLUMNS } from '@/database/record-repository';
import type { DiaryRecords, Item, Photo, Place, Visit } from '@/types/records';

/** Reads every record, in insertion order. Tests and benchmarks use it; the app reads by page. */
export async function readAllRecords(executor: SqlExecutor): Promise<DiaryRecords> {
  function readTable<Result>(table: keyof DiaryRecords): Promise<Result[]> {
    return executor.query<Result>(`SELECT ${RECORD_COLUMNS[table]} FROM ${table} ORDER BY rowid`);
  }
  return {
    places: await readTable<Place>('places'),
    visits: await readTable<Visit>('visits'),
    items: await readTable<Item>('items'),
    photos: await readTable<Photo>('photos'),
  };
}
