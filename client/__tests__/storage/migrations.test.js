import { buildStop } from '../../../test/builders';
import { createFakeDatabaseService } from '../../../test/fakes/createFakeDatabaseService';
import { createFavoriteRepository } from '../../src/storage/favoriteRepository';
import { createMemberRepository } from '../../src/storage/memberRepository';
import { openMigratedDatabase } from '../../src/storage/openMigratedDatabase';
import { createPreferenceRepository } from '../../src/storage/preferenceRepository';
import { createStopRepository } from '../../src/storage/stopRepository';
import { createTripRepository } from '../../src/storage/tripRepository';
import {
  openVisitorDatabase,
  VISITOR_DATABASE_FILE,
  VISITOR_MIGRATIONS,
} from '../../src/storage/visitorDatabase';

let databaseService;

beforeEach(() => {
  databaseService = createFakeDatabaseService();
});

describe('a visitor database of version 1', () => {
  const EXPECTED_DATA = {
    members: [
      {
        id: 'member-1',
        nickname: 'Tūtū',
        ageYears: 72,
        heightCm: 157.48,
        weightKg: null,
        pregnant: false,
        mobility: 'wheelchair',
      },
    ],
    trip: { startDate: '2027-12-27', endDate: '2028-01-02' },
    favorites: [
      { placeId: 'kee', placeName: 'Kēʻē', note: 'bring cash', savedAt: '2027-12-01T00:00:00Z' },
    ],
    preferences: { unitSystem: 'imperial' },
  };

  async function readVisitorData(database) {
    return {
      members: await createMemberRepository(database).listMembers(),
      trip: await createTripRepository(database).getTrip(),
      favorites: await createFavoriteRepository(database).listFavorites(),
      preferences: await createPreferenceRepository(database).getPreferences(),
    };
  }

  // The rows are literal SQL, because the repositories follow the latest schema.
  beforeEach(async () => {
    const migrations = VISITOR_MIGRATIONS.slice(0, 1);
    const database = await openMigratedDatabase(databaseService, VISITOR_DATABASE_FILE, migrations);
    await database.execAsync(`
      INSERT INTO members VALUES ('member-1', 'Tūtū', 72, 157.48, NULL, 0, 'wheelchair');
      INSERT INTO trip VALUES (1, '2027-12-27', '2028-01-02');
      INSERT INTO favorites VALUES ('kee', 'Kēʻē', 'bring cash', '2027-12-01T00:00:00Z');
      INSERT INTO preferences VALUES ('unitSystem', '"imperial"');`);
  });

  test('keeps its group, trip, favorites and preferences', async () => {
    const database = await openVisitorDatabase(databaseService);

    expect(await readVisitorData(database)).toEqual(EXPECTED_DATA);
  });

  test('gains an itinerary that stores a stop', async () => {
    const repository = createStopRepository(await openVisitorDatabase(databaseService));

    await repository.saveStop(buildStop());

    expect(await repository.listStops()).toEqual([buildStop()]);
  });

  test('keeps its data when a full disk interrupts the first attempt', async () => {
    databaseService.setDiskFull(VISITOR_DATABASE_FILE);
    await expect(openVisitorDatabase(databaseService)).rejects.toThrow('disk is full');
    databaseService.setDiskFull(VISITOR_DATABASE_FILE, false);

    const database = await openVisitorDatabase(databaseService);

    expect(await readVisitorData(database)).toEqual(EXPECTED_DATA);
  });
});

describe('openMigratedDatabase', () => {
  const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";
  const INSERT_SECOND = "INSERT INTO notes VALUES ('second')";
  const FAILING_MIGRATION = 'DELETE FROM notes; INSERT INTO missing VALUES (1)';

  async function migrateAndListNotes(migrations) {
    const database = await openMigratedDatabase(databaseService, 'notes.db', migrations);
    const rows = await database.getAllAsync('SELECT text FROM notes');
    return rows.map(({ text }) => text);
  }

  test('applies each migration once, in order', async () => {
    await migrateAndListNotes([CREATE_NOTES, INSERT_SECOND]);

    expect(await migrateAndListNotes([CREATE_NOTES, INSERT_SECOND])).toEqual(['first', 'second']);
  });

  test('rolls back every statement of a failed migration, and keeps the earlier ones', async () => {
    await expect(migrateAndListNotes([CREATE_NOTES, FAILING_MIGRATION])).rejects.toThrow(
      'no such table: missing',
    );

    expect(await migrateAndListNotes([CREATE_NOTES])).toEqual(['first']);
  });

  test('does not count a failed migration as applied', async () => {
    await expect(migrateAndListNotes([CREATE_NOTES, FAILING_MIGRATION])).rejects.toThrow();

    expect(await migrateAndListNotes([CREATE_NOTES, INSERT_SECOND])).toEqual(['first', 'second']);
  });

  test('leaves the data of a later app version alone', async () => {
    await migrateAndListNotes([CREATE_NOTES, INSERT_SECOND]);

    expect(await migrateAndListNotes([CREATE_NOTES])).toEqual(['first', 'second']);
  });
});
