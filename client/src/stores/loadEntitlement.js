export const INSTALL_ID_KEY = 'installId';
export const TRIAL_STARTED_AT_KEY = 'trialStartedAt';

/** Returns the copy in secure storage, or null when secure storage cannot be read. */
async function readSecureCopy({ secureStorage, errorReporter }) {
  try {
    return {
      installId: await secureStorage.getItem(INSTALL_ID_KEY),
      trialStartedAt: await secureStorage.getItem(TRIAL_STARTED_AT_KEY),
    };
  } catch (error) {
    errorReporter.reportError(error);
    return null;
  }
}

async function updateSecureCopy({ secureStorage }, secureCopy, { installId, trialStartedAt }) {
  if (secureCopy.trialStartedAt !== trialStartedAt) {
    await secureStorage.setItem(TRIAL_STARTED_AT_KEY, trialStartedAt);
  }
  if (secureCopy.installId !== installId) await secureStorage.setItem(INSTALL_ID_KEY, installId);
}

/** Returns the earliest valid ISO datetime of `values`, or null without one. */
function findEarliestTime(values) {
  const times = values.map((value) => Date.parse(value)).filter(Number.isFinite);
  return times.length === 0 ? null : new Date(Math.min(...times)).toISOString();
}

/**
 * Merges the entitlement row with its copy in secure storage and writes the result to both. The
 * earliest trial start wins; without one, the trial starts now.
 *
 * After a read error, secure storage is not written: it may hold an earlier start, which then wins
 * on the next launch.
 */
export async function loadEntitlement(services, repository) {
  const { clock, errorReporter, ids } = services;
  const [row, secureCopy] = await Promise.all([
    repository.getEntitlement(),
    readSecureCopy(services),
  ]);
  const storedStart = findEarliestTime([row?.trialStartedAt, secureCopy?.trialStartedAt]);
  const isNewInstall = secureCopy !== null && storedStart === null;
  const entitlement = {
    installId: secureCopy?.installId ?? row?.installId ?? ids.createUuid(),
    trialStartedAt: storedStart ?? clock.getNow().toISOString(),
    isWelcomeCompleted: row?.isWelcomeCompleted ?? !isNewInstall,
  };

  // A failed write must not block the launch. The next launch repeats it.
  const reportError = (error) => errorReporter.reportError(error);
  if (
    row?.installId !== entitlement.installId ||
    row.trialStartedAt !== entitlement.trialStartedAt
  ) {
    await repository.saveEntitlement(entitlement).catch(reportError);
  }
  if (secureCopy) await updateSecureCopy(services, secureCopy, entitlement).catch(reportError);
  return entitlement;
}
