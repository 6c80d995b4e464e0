import { openMigratedDatabase } from './openMigratedDatabase';

export const VISITOR_DATABASE_FILE = 'visitor.db';

export const VISITOR_MIGRATIONS = [
  `CREATE TABLE members (
     id TEXT PRIMARY KEY,
     nickname TEXT NOT NULL,
     ageYears INTEGER NOT NULL,
     heightCm REAL,
     weightKg REAL,
     pregnant INTEGER NOT NULL,
     mobility TEXT NOT NULL
   );
   CREATE TABLE trip (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     startDate TEXT NOT NULL,
     endDate TEXT NOT NULL
   );
   CREATE TABLE favorites (
     placeId TEXT PRIMARY KEY,
     placeName TEXT NOT NULL,
     note TEXT NOT NULL,
     savedAt TEXT NOT NULL
   );
   CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL);`,

  `CREATE TABLE stops (
     id TEXT PRIMARY KEY,
     placeId TEXT NOT NULL,
     placeName TEXT NOT NULL,
     offeringId TEXT,
     providerName TEXT,
     date TEXT NOT NULL,
     time TEXT,
     memberIdsJson TEXT NOT NULL,
     plannedTotal TEXT
   );`,
];

export function openVisitorDatabase(databaseService) {
  return openMigratedDatabase(databaseService, VISITOR_DATABASE_FILE, VISITOR_MIGRATIONS);
}
