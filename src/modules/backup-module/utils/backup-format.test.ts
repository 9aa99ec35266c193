import { migrateData } from './backup-format';

const MIGRATIONS = [(steps) => [...steps, '1 to 2'], (steps) => [...steps, '2 to 3']];

test.each([
  [1, ['1 to 2', '2 to 3']],
  [2, ['2 to 3']],
  [3, []],
])('data of version %d passes through the later migrations in order', (version, expectedSteps) => {
  expect(migrateData([], version, MIGRATIONS)).toEqual(expectedSteps);
});
