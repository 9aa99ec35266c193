import { readAllRecords } from '@test/support/record-reader';

import type { ServiceContext } from '@/context/runtime';
import { createDatabase } from '@/database/database';
import { openDatabase } from '@/database/open-database';
import { readSettings } from '@/database/settings-repository';
import { deleteStaleFiles } from '@/modules/photo-module/services/file-cleanup-service';

import type { TestDevice } from './test-device';

/** `failure` fails one operation. `crash` also fails every later one, as a terminated process does. */
export const FAULT_KINDS = ['failure', 'crash'] as const;

type FaultKind = (typeof FAULT_KINDS)[number];

interface FaultContext extends ServiceContext {
  /** Makes the async methods of another object, such as a file reader, count as operations. */
  injectFaults<Target extends object>(target: Target): Target;
}

type Operation = (context: FaultContext) => Promise<unknown>;

/**
 * Runs `operation` on a new device once for each file or database operation that it performs, with
 * a fault at that operation, then restarts. Returns, for each run, `old` if the diary is as it was
 * before, `new` if it is as after a run without a fault, and otherwise a description of the defect.
 */
export async function collectFaultOutcomes(
  kind: FaultKind,
  createDevice: () => Promise<TestDevice>,
  operation: Operation,
): Promise<string[]> {
  const oldState = await restartAndReadState(await createDevice());
  const referenceDevice = await createDevice();
  const reference = createFaultContext(referenceDevice, kind, Infinity);
  await operation(reference.context);
  const newState = await restartAndReadState(referenceDevice);

  const outcomes = [];
  for (const [faultIndex, operationName] of reference.operationNames.entries()) {
    const device = await createDevice();
    const { context } = createFaultContext(device, kind, faultIndex);
    const [{ status }] = await Promise.allSettled([operation(context)]);
    const state = await restartAndReadState(device);
    if (state === newState) outcomes.push('new');
    else if (state === oldState && status === 'rejected') outcomes.push('old');
    else outcomes.push(`${status} after a ${kind} at ${faultIndex} (${operationName}): ${state}`);
  }
  return outcomes;
}

function createFaultContext(device: TestDevice, kind: FaultKind, faultIndex: number) {
  const operationNames: string[] = [];

  function injectFaults(target) {
    const methods = Object.entries(target)
      .filter(([name, value]) => typeof value === 'function' && name !== 'getUri')
      .map(([name, method]) => [
        name,
        async (...parameters) => {
          const index = operationNames.push(name) - 1;
          if (kind === 'crash' ? index >= faultIndex : index === faultIndex) {
            // An interrupted write leaves a partial file.
            if (name === 'writeBytes' && index === faultIndex)
              await method(parameters[0], parameters[1].subarray(0, 1));
            throw new Error(`Injected ${kind} at operation ${index} (${name})`);
          }
          const result = await method(...parameters);
          return name === 'openWriter' ? injectFaults(result) : result;
        },
      ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  const context = {
    ...device,
    injectFaults,
    database: createDatabase(injectFaults(device.connection)),
    files: {
      ...injectFaults(device.files),
      photos: injectFaults(device.files.photos),
      temporary: injectFaults(device.files.temporary),
    },
  };
  return { context, operationNames };
}

/** Does what a launch does, then serializes every row and the content of every file. */
async function restartAndReadState(device: TestDevice): Promise<string> {
  // SQLite discards the open transaction of a terminated process.
  await Promise.allSettled([device.connection.executeScript('ROLLBACK')]);
  device.clock.nowMs += 60_000;
  const { database } = await openDatabase(device.connection, device.locale.regionCurrency);
  await deleteStaleFiles({ ...device, database }, device.getNow());

  return JSON.stringify({
    records: await readAllRecords(database),
    settings: await readSettings(database),
    drafts: await database.query('SELECT * FROM drafts'),
    dishes: await database.query('SELECT * FROM dishes'),
    photoFiles: [...device.photoFiles].map(([name, { bytes }]) => `${name}: ${bytes}`).sort(),
    temporaryFiles: [...device.temporaryFiles.keys()],
  });
}
