/** The spec's records. Columns after the blank line in a table are derived from the others. */
const RECORD_TABLES = `
CREATE TABLE places (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  cuisine TEXT,
  area TEXT,
  address TEXT,
  website TEXT,
  phone TEXT,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  externalId TEXT UNIQUE,
  mapUrl TEXT,
  notes TEXT,
  status TEXT NOT NULL CHECK (status IN ('idea', 'visited')),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,

  searchName TEXT NOT NULL,
  searchCuisine TEXT,
  searchDetails TEXT NOT NULL,
  visitCount INTEGER NOT NULL DEFAULT 0,
  lastVisitAt TEXT,
  lastVisitLocalTime TEXT,
  ratingFood REAL,
  ratingService REAL,
  ratingAtmosphere REAL,
  ratingValue REAL,
  overallRating REAL,
  coverFileName TEXT,
  CHECK ((lat IS NULL) = (lng IS NULL))
) STRICT;
CREATE INDEX places_by_name ON places (searchName, id);
CREATE INDEX places_by_last_visit ON places (lastVisitAt DESC, createdAt DESC, searchName, id);
CREATE INDEX places_by_rating ON places (overallRating DESC, searchName, id);
CREATE INDEX places_by_status ON places (status);
CREATE INDEX places_by_position ON places (lat, lng);

CREATE TABLE visits (
  id TEXT PRIMARY KEY,
  placeId TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
  visitedAt TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  ratingFood INTEGER CHECK (ratingFood BETWEEN 1 AND 5),
  ratingService INTEGER CHECK (ratingService BETWEEN 1 AND 5),
  ratingAtmosphere INTEGER CHECK (ratingAtmosphere BETWEEN 1 AND 5),
  ratingValue INTEGER CHECK (ratingValue BETWEEN 1 AND 5),
  billMinor INTEGER CHECK (billMinor >= 0),
  tipMinor INTEGER CHECK (tipMinor >= 0),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  partySize INTEGER CHECK (partySize BETWEEN 1 AND 50),
  notes TEXT CHECK (length(notes) <= 5000),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,

  searchNotes TEXT,
  localTime TEXT NOT NULL GENERATED ALWAYS AS (
    strftime('%Y-%m-%dT%H:%M', visitedAt, utcOffsetMinutes || ' minutes')
  ) STORED
) STRICT;
CREATE INDEX visits_by_place ON visits (placeId, visitedAt, createdAt, id, localTime);
CREATE INDEX visits_by_local_time ON visits (
  localTime, id,
  -- These let Insights read a year from the index alone.
  placeId, currency, billMinor, tipMinor, ratingFood, ratingService, ratingAtmosphere, ratingValue
);
CREATE INDEX visits_by_month ON visits (substr(localTime, 1, 7));
CREATE INDEX visits_by_day_of_year ON visits (substr(localTime, 6, 5), localTime);
CREATE INDEX visit_notes_by_place ON visits (placeId, searchNotes, visitedAt) WHERE searchNotes IS NOT NULL;
CREATE INDEX visits_by_creation ON visits (createdAt);

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  visitId TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
  placeId TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  nameKey TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('dish', 'drink')),
  priceMinor INTEGER,
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  flag TEXT NOT NULL CHECK (flag IN ('none', 'orderAgain', 'avoid')),
  notes TEXT,
  sortIndex INTEGER NOT NULL,

  searchName TEXT NOT NULL,
  searchNotes TEXT
) STRICT;
CREATE INDEX items_by_visit ON items (visitId, sortIndex);
CREATE INDEX item_notes_by_place ON items (placeId, searchNotes) WHERE searchNotes IS NOT NULL;
CREATE INDEX items_by_dish ON items (placeId, nameKey);

-- ownerId cannot be a foreign key, so visitId and itemId are stored and the owner is derived.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  visitId TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
  itemId TEXT REFERENCES items ON DELETE CASCADE,
  fileName TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  takenAt TEXT NOT NULL,
  sha256 TEXT,
  sortIndex INTEGER NOT NULL,

  ownerType TEXT GENERATED ALWAYS AS (iif(itemId IS NULL, 'visit', 'item')),
  ownerId TEXT GENERATED ALWAYS AS (coalesce(itemId, visitId))
) STRICT;
CREATE INDEX photos_by_visit ON photos (visitId, sortIndex);
CREATE INDEX photos_by_item ON photos (itemId) WHERE itemId IS NOT NULL;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  defaultCurrency TEXT NOT NULL,
  defaultTipPercent REAL NOT NULL CHECK (defaultTipPercent BETWEEN 0 AND 100),
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  lastBackupAt TEXT,
  backupReminderDismissedAt TEXT
) STRICT;
`;

/** Unsaved editor content. `id` is that of the edited visit, or of the place for a new visit. */
const DRAFT_TABLE = `
CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  placeId TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
  visitId TEXT REFERENCES visits ON DELETE CASCADE,
  content TEXT NOT NULL CHECK (json_valid(content)),
  photoFileNames TEXT NOT NULL CHECK (json_valid(photoFileNames)),
  updatedAt TEXT NOT NULL
) STRICT;
`;

/** Derived rows, which `refreshSummaries` rebuilds in the transaction of each write. */
const SUMMARY_TABLES = `
CREATE TABLE dishes (
  placeId TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
  nameKey TEXT NOT NULL,
  name TEXT NOT NULL,
  searchName TEXT NOT NULL,
  kind TEXT NOT NULL,
  flag TEXT NOT NULL,
  orderCount INTEGER NOT NULL,
  averageRating REAL,
  latestRating INTEGER,
  lastPriceMinor INTEGER,
  lastPriceCurrency TEXT,
  photoFileName TEXT,
  PRIMARY KEY (placeId, nameKey)
) STRICT, WITHOUT ROWID;
CREATE INDEX dishes_by_rating ON dishes (averageRating DESC, orderCount DESC, searchName, flag, kind);

CREATE TABLE place_search (
  placeId TEXT PRIMARY KEY REFERENCES places ON DELETE CASCADE,
  content TEXT NOT NULL
) STRICT;
`;

export const INITIAL_SCHEMA = RECORD_TABLES + DRAFT_TABLE + SUMMARY_TABLES;
