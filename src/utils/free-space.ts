export class InsufficientSpaceError extends Error {
  constructor(readonly missingBytes: number) {
    super(`Free space is ${missingBytes} bytes below the required size`);
  }
}

/** Left free for the database journal and the system. */
const RESERVED_BYTES = 50_000_000;

/** Throws `InsufficientSpaceError` unless `requiredBytes` fit. An unknown `freeBytes` passes. */
export function assertFreeSpace(requiredBytes: number, freeBytes: number | null): void {
  const missingBytes = requiredBytes + RESERVED_BYTES - (freeBytes ?? Infinity);
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
