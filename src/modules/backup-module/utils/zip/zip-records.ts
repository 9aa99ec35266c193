// Layouts and field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
import { BackupError } from '../backup-error';
import { concatenateBytes, encodeText } from '../bytes';

export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
export const DIRECTORY_RECORD = { signature: 0x02014b50, size: 46 };
export const END_RECORD = { signature: 0x06054b50, size: 22 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
export const ZIP64_EXTRA_ID = 1;

/** A field that holds its maximum defers to a ZIP64 field. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

const ZIP64_VERSION = 45;
const DEFLATE_VERSION = 20;

/** The fields that an entry's local header and directory record share. */
export interface EntryHeader {
  name: string;
  method: number;
  /** MS-DOS time and date. */
  modifiedAt: number;
  crc32: number;
  compressedSize: number;
  size: number;
}

type IntegerField = [byteCount: number, value: number];

/** Reads a little-endian unsigned integer. */
export function readUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = offset + byteCount - 1; index >= offset; index--) {
    const byte = bytes[index];
    if (byte === undefined) throw new BackupError('damagedZip');
    value = value * 256 + byte;
  }
  return value;
}

/** `header.name` must be ASCII, and both sizes must be below 4 GiB. */
export function encodeLocalHeader(header: EntryHeader): Uint8Array {
  return concatenateBytes([
    encodeFields([[4, LOCAL_HEADER.signature], ...listSharedFields(header, false)]),
    encodeText(header.name),
  ]);
}

export function encodeDirectoryRecord(header: EntryHeader, headerOffset: number): Uint8Array {
  const isZip64 = headerOffset >= MAX_UINT32;
  return concatenateBytes([
    encodeFields([
      [4, DIRECTORY_RECORD.signature],
      [2, ZIP64_VERSION],
      ...listSharedFields(header, isZip64),
      [10, 0], // Comment length, disk number and file attributes
      [4, Math.min(headerOffset, MAX_UINT32)],
    ]),
    encodeText(header.name),
    encodeFields(
      isZip64
        ? [
            [2, ZIP64_EXTRA_ID],
            [2, 8],
            [8, headerOffset],
          ]
        : [],
    ),
  ]);
}

/** Encodes the records that follow the directory, with the ZIP64 ones if a value needs them. */
export function encodeDirectoryEnd(entryCount: number, offset: number, size: number): Uint8Array {
  const zip64Fields: IntegerField[] = [
    [4, ZIP64_END_RECORD.signature],
    [8, ZIP64_END_RECORD.size - 12],
    [2, ZIP64_VERSION],
    [2, ZIP64_VERSION],
    [8, 0], // Disk numbers
    [8, entryCount],
    [8, entryCount],
    [8, size],
    [8, offset],
    [4, ZIP64_LOCATOR.signature],
    [4, 0], // Disk number
    [8, offset + size],
    [4, 1], // Disk count
  ];
  return encodeFields([
    ...(entryCount >= MAX_UINT16 || offset >= MAX_UINT32 ? zip64Fields : []),
    [4, END_RECORD.signature],
    [4, 0], // Disk numbers
    [2, Math.min(entryCount, MAX_UINT16)],
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, size],
    [4, Math.min(offset, MAX_UINT32)],
    [2, 0], // Comment length
  ]);
}

function listSharedFields(header: EntryHeader, isZip64: boolean): IntegerField[] {
  return [
    [2, isZip64 ? ZIP64_VERSION : DEFLATE_VERSION],
    [2, 0], // Flags
    [2, header.method],
    [4, header.modifiedAt],
    [4, header.crc32],
    [4, header.compressedSize],
    [4, header.size],
    [2, header.name.length],
    [2, isZip64 ? 12 : 0], // Extra field length
  ];
}

function encodeFields(fields: IntegerField[]): Uint8Array {
  const bytes: number[] = [];
  for (const [byteCount, value] of fields) {
    for (let index = 0; index < byteCount; index++)
      bytes.push(Math.floor(value / 256 ** index) % 256);
  }
  return new Uint8Array(bytes);
}
