import { strings } from '@/constants/translations/en';

export const MAX_FILE_SIZE_MB = 10;
export const MAX_ROW_COUNT = 20_000;

export interface FileProblem {
  title: string;
  message: string;
}

/** Refuses a whole file. `problem` tells the user the cause and the remedy. */
export class PlaceFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`Place file refused with problem ${JSON.stringify(problem)}`);
    this.name = 'PlaceFileError';
    this.problem = problem;
  }
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new PlaceFileError(strings.placeImport.errors.formatTooManyRows(MAX_ROW_COUNT));
  }
}
