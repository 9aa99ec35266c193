import { formatCount, formatInteger } from '../numbers';

const SIZE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Returns "96 MB" or "1.2 GB", in the decimal units that the phone's own settings use. */
function formatSize(byteCount: number): string {
  let size = Math.max(byteCount / 1000, 1);
  let unitIndex = 0;
  for (; size >= 999.5 && unitIndex < SIZE_UNITS.length - 1; unitIndex++) size /= 1000;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))}\u00a0${SIZE_UNITS[unitIndex]}`;
}

const CREATING = 'Creating backup';
const CHECKING = 'Checking backup';
const RESTORING = 'Restoring backup';
const ZIP_AGAIN = 'Unzip it, zip it again with the standard settings, and choose the new file.';
const TRY_ANOTHER = 'Try another copy or an earlier backup.';

export const backup = {
  create: 'Create backup',
  restore: 'Restore backup',
  formatSize,
  status: {
    title: 'Backup',
    none: 'No backup yet',
    upToDate: 'No visits since your last backup',
    formatNeverBackedUp: (count: number) => `${formatCount(count, 'visit')}, no backup yet`,
    formatNewVisits: (count: number) => `${formatCount(count, 'visit')} since your last backup`,
    formatLastMade: (day: string) => `Last made ${day}`,
  },
  reminder: {
    formatTitle: (count: number) => `${formatCount(count, 'visit')} not backed up`,
    message: 'They are only on this phone.',
    action: 'Back up',
  },
  keepOpen: 'Keep Dishmark open until this finishes.',
  stages: {
    preparing: { title: CREATING, label: 'Reading your diary' },
    addingPhotos: { title: CREATING, label: 'Adding photos' },
    addingRecords: { title: CREATING, label: 'Adding places and visits' },
    saving: { title: CREATING, label: 'Saving the file' },
    opening: { title: CHECKING, label: 'Opening the file' },
    reading: { title: CHECKING, label: 'Reading the file' },
    checking: { title: CHECKING, label: 'Checking places and visits' },
    restoringPhotos: { title: RESTORING, label: 'Restoring photos' },
    replacing: { title: RESTORING, label: 'Restoring places and visits' },
  },
  ready: {
    title: 'Your backup is ready',
    message: 'Keep it somewhere other than this phone, such as your cloud storage or a computer.',
    share: 'Save or share',
    shareOnly: 'Share',
    saveToDirectory: 'Save to a folder',
    discard: 'Discard',
    formatMissingPhotos: (count: number) => `${formatCount(count, 'photo')} left out`,
    missingPhotosMessage: 'Missing from this phone. Everything else is in the backup.',
    saved: 'Backup saved to your folder.',
  },
  afterShare: {
    title: 'Did you save it?',
    message:
      "Dishmark can't see where the file went. It only counts as a backup once it's off this phone.",
    yes: "Yes, it's saved",
    no: 'Not yet',
  },
  confirm: {
    title: 'Replace your diary?',
    formatMessage: (day: string, time: string) =>
      `The backup made on ${day} at ${time} will take its place.`,
    thisPhone: 'This phone',
    backup: 'Backup',
    tables: { places: 'Places', visits: 'Visits', items: 'Dishes', photos: 'Photos' },
    formatRowLabel: (table: string, phoneCount: string, backupCount: string) =>
      `${table}: ${phoneCount} on this phone, ${backupCount} in the backup`,
    formatNumber: formatInteger,
    formatNewerVisits: (count: number) => `${formatCount(count, 'newer visit')} will be lost`,
    newerVisitsMessage: 'Added or edited on this phone.',
    action: 'Replace diary',
  },
  restored: { title: 'Your diary is back', message: 'Everything in the backup has been restored.' },
  createFailed: "Couldn't create the backup",
  restoreFailed: "Couldn't restore this file",
  shareFailed: "Couldn't open the share sheet. Create the backup again.",
  saveFailed:
    "Couldn't save to that folder. It may be full, and any file left there is incomplete.",
  pickFailed: "Couldn't open that file. Download it to this phone, then try again.",
  unchanged: 'Your diary is unchanged',
  chooseAnother: 'Choose another file',
  storageFailed:
    "A file couldn't be read or written. This phone's storage may be full: free up some space, then try again.",
  formatNoSpace: (size: string) =>
    `This phone's storage is too full. Free up ${size}, then try again.`,
  problems: {
    notZip: () => "This isn't a zip file. Choose the .zip file that Dishmark made.",
    truncated: () =>
      'This file is incomplete: its end is missing. Download or copy it again, then try once more.',
    damagedZip: () => `This zip file is damaged. ${TRY_ANOTHER}`,
    notBackup: () =>
      "This zip file isn't a Dishmark backup. If the backup is inside it, unzip it first.",
    severalManifests: () =>
      'This zip file seems to hold more than one backup. Unzip it, then zip just the one you want.',
    newerVersion: () => 'This backup was made by a newer Dishmark. Update the app to restore it.',
    encrypted: () => `This zip file has a password. ${ZIP_AGAIN}`,
    unsupportedCompression: () =>
      `This zip file is compressed in a way that Dishmark can't read. ${ZIP_AGAIN}`,
    missingEntry: (name: string) => `A file is missing from this backup (${name}). ${TRY_ANOTHER}`,
    damagedEntry: (name: string) => `A file in this backup is damaged (${name}). ${TRY_ANOTHER}`,
    invalidJson: (name: string) =>
      `A file in this backup isn't valid JSON in UTF-8 (${name}). ${TRY_ANOTHER}`,
    invalidValue: (path: string) =>
      `A value in this backup is missing or not allowed (${path}). ${TRY_ANOTHER}`,
    duplicateId: (path: string) =>
      `Two entries in this backup have the same ID (${path}). ${TRY_ANOTHER}`,
    danglingReference: (path: string) =>
      `An entry belongs to something that isn't in this backup (${path}). ${TRY_ANOTHER}`,
    countMismatch: (table: string) =>
      `This backup doesn't hold the number of ${table} that it lists. ${TRY_ANOTHER}`,
    tooManyPhotos: (path: string) =>
      `A visit in this backup has more than 10 photos, or a dish has more than one (${path}).`,
    tooManyEntries: () => 'There are more files than a backup can hold (250,000).',
    entryTooLarge: (name: string) => `One file is larger than a backup allows (${name}).`,
    photosTooLarge: () => 'The photos take more space than a backup allows (200 GB).',
  },
  erase: {
    row: 'Delete all data',
    title: 'Delete all data?',
    message:
      "Every place, visit and photo will be deleted from this phone. This can't be undone. Backups you keep elsewhere are not affected.",
    keyword: 'DELETE',
    inputLabel: 'Type DELETE to confirm',
    action: 'Delete everything',
    done: 'All data deleted.',
    failed: "Couldn't delete everything. Try again.",
  },
};
