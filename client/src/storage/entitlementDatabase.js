import { openMigratedDatabase } from './openMigratedDatabase';

// Android's backup copies this one file, so the database must not use write-ahead logging.
const FILE_NAME = 'entitlement.db';

const MIGRATIONS = [
  `CREATE TABLE entitlement (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     installId TEXT NOT NULL,
     trialStartedAt TEXT NOT NULL,
     isWelcomeCompleted INTEGER NOT NULL
   );
   CREATE TABLE purchases (
     transactionId TEXT PRIMARY KEY,
     purchasedAt TEXT NOT NULL,
     receipt TEXT
   );
   CREATE TABLE deletionRequest (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     reference TEXT
   );`,
];

/** Opens the database whose rows "Delete all my data" keeps. */
export function openEntitlementDatabase(database) {
  return openMigratedDatabase(database, FILE_NAME, MIGRATIONS);
}
