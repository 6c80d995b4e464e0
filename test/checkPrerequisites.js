// Runs before the test suites, so that a missing prerequisite fails at once and by name.
import { findChromium } from './e2e/findChromium.js';
import { createTestDatabase } from './support/database.js';

try {
  findChromium();
  await (await createTestDatabase()).drop();
} catch (error) {
  console.error(`Missing prerequisite: ${error.message}`);
  process.exit(1);
}
