import { openMigratedDatabase } from './openMigratedDatabase';

// Android's backup copies this one file, so the database must not use write-ahead logging.
const FILE_NAME = 'entitlement.db';

const MIGRATIONS = [
  `CREATE TABLE entitlement (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     install_id TEXT NOT NULL,
     trial_started_at TEXT NOT NULL,
     is_welcome_completed INTEGER NOT NULL
   );
   CREATE TABLE purchases (
     transaction_id TEXT PRIMARY KEY,
     purchased_at TEXT NOT NULL,
     receipt TEXT
   );
   CREATE TABLE deletion_request (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     reference TEXT
   );`,
];

/** Opens the database whose rows "Delete all my data" keeps. */
export function openEntitlementDatabase(database) {
  return openMigratedDatabase(database, FILE_NAME, MIGRATIONS);
}
