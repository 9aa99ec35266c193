import type { ComponentType } from 'react';

import { setNativeAppearance } from './appearance';
import { connectivity, type Connectivity } from './connectivity';
import { computeSha256, createId } from './crypto';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';
import { readDeviceLocale, type DeviceLocale } from './device-locale';
import { deviceLocation, type DeviceLocation } from './device-location';
import { pickDocument, type PickedDocument } from './document-picker';
import type { FileStore } from './file-store';
import { encodeJpeg, type EncodedImage } from './image-encoder';
import { links, type Links } from './links';
import type { MapViewProps } from './MapView';
import { printToPdf } from './pdf-printer';
import { photoPicker, type PhotoPicker } from './photo-picker';
import type { PlaceSearch } from './place-search';
import { sharing, type Sharing } from './sharing';
import { openSqlConnection, type SqlConnection } from './sql-connection';

/** Everything outside JavaScript that the app uses. An entry point passes it to `<App>`. */
export interface AppDependencies {
  openConnection(): Promise<SqlConnection>;
  files: FileStore;
  photoPicker: PhotoPicker;
  encodeJpeg(sourceUri: string): Promise<EncodedImage>;
  pickDocument(): Promise<PickedDocument | null>;
  printToPdf(html: string): Promise<string>;
  sharing: Sharing;
  links: Links;
  location: DeviceLocation;
  connectivity: Connectivity;
  placeSearch: PlaceSearch | null;
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  locale: DeviceLocale;
  setNativeAppearance: typeof setNativeAppearance;
  computeSha256(bytes: Uint8Array): Promise<string>;
  createId(): string;
  getNow(): Date;
}

/** Returns the phone's adapters, without a map or a place search. */
export function createPhoneDependencies(diaryName: string, files: FileStore): AppDependencies {
  return {
    openConnection: () => openSqlConnection(`${diaryName}.db`),
    files,
    photoPicker,
    encodeJpeg,
    pickDocument,
    printToPdf,
    sharing,
    links,
    location: deviceLocation,
    connectivity,
    placeSearch: null,
    MapView: null,
    DateTimePicker,
    locale: readDeviceLocale(),
    setNativeAppearance,
    computeSha256,
    createId,
    getNow: () => new Date(),
  };
}
