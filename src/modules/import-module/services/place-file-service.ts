import type { PickedDocument } from '@/adapters/document-picker';
import { strings } from '@/constants/translations/en';

import { MAX_FILE_SIZE_MB, PlaceFileError } from '../utils/place-file-error';

const BYTES_PER_MB = 1_000_000;

const { errors } = strings.placeImport;

/** Throws `PlaceFileError` unless `document` is UTF-8 text within the size limit. */
export async function readDocumentText(document: PickedDocument): Promise<string> {
  if (/\.(zip|tgz)$/i.test(document.name)) throw new PlaceFileError(errors.archive);
  if (/\.(xlsx?|ods|numbers)$/i.test(document.name)) throw new PlaceFileError(errors.workbook);
  checkSize(document.size ?? 0);

  const reader = await document.openReader();
  try {
    checkSize(reader.size);
    return decodeText(await reader.readRange(0, reader.size));
  } finally {
    await reader.close();
  }
}

function checkSize(byteCount: number): void {
  if (byteCount > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new PlaceFileError(errors.formatTooLarge(MAX_FILE_SIZE_MB));
  }
}

function decodeText(bytes: Uint8Array): string {
  // NUL is valid UTF-8, but no text holds it, and every other byte of UTF-16 Latin text is one.
  if (bytes.includes(0)) throw new PlaceFileError(errors.notUtf8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new PlaceFileError(errors.notUtf8);
  }
}
