import { backup } from './en/backup';
import { common } from './en/common';
import { dates } from './en/dates';
import { explore } from './en/explore';
import { journal } from './en/journal';
import { menu } from './en/menu';
import { photo } from './en/photo';
import { place } from './en/place';
import { placeImport } from './en/place-import';
import { preferences } from './en/preferences';
import { validation } from './en/validation';
import { visit } from './en/visit';
import { visitExport } from './en/visit-export';

/** The catalogue of all user-facing text. */
export const strings = {
  backup,
  common,
  dates,
  explore,
  journal,
  menu,
  photo,
  place,
  placeImport,
  preferences,
  validation,
  visit,
  visitExport,
};
