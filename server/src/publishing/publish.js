import { getHawaiiDate, MAX_CATALOG_BYTES, parseCatalog } from '@kakou/core';
import {
  findContent,
  getContent,
  insertVersion,
  lockVersions,
} from '../database/catalogVersions.js';
import { runTransaction } from '../database/runTransaction.js';
import { resolvePhotos, storePhotos } from '../photos/storePhotos.js';
import { SheetError } from '../sheets/errors.js';
import { formatMegabytes } from '../sheets/limits.js';
import { diffContent, listLargeRemovals } from './diffContent.js';
import { findPublishingIssues } from './findPublishingIssues.js';
import { stampCatalog } from './stampCatalog.js';

/**
 * Publishes the result of readSheets in one transaction. Returns `{ version, diff, isPublished }`;
 * content that equals the newest version publishes nothing.
 */
export async function publishSheets(pool, sheets, { confirmRemovals = false } = {}) {
  const issues = findPublishingIssues(sheets.catalog, getHawaiiDate(new Date()));
  if (issues.length > 0) throw new SheetError(sheets.locateIssues(issues));

  return runTransaction(pool, async (client) => {
    await lockVersions(client);
    const previous = await findContent(client);
    const { content, newPhotoFiles } = await resolvePhotos(client, sheets);
    const diff = diffContent(previous, content);
    if (!confirmRemovals) assertNoLargeRemovals(diff);
    await storePhotos(client, newPhotoFiles, sheets.locateIssues);
    return appendVersion(client, { previous, content, diff, restoredVersion: null });
  });
}

/** Publishes the content of `version` again under a new number, since phones take only newer ones. */
export function rollBackToVersion(pool, version) {
  return runTransaction(pool, async (client) => {
    await lockVersions(client);
    const previous = await findContent(client);
    const { catalog, feeds } = await getContent(client, version);
    const content = { catalog: parseCatalog(catalog), feeds };
    const diff = diffContent(previous, content);
    return appendVersion(client, { previous, content, diff, restoredVersion: version });
  });
}

function assertNoLargeRemovals(diff) {
  const removals = listLargeRemovals(diff);
  if (removals.length === 0) return;
  throw new Error(
    `${removals.join('\n')}\nThat is more than a tenth. If it is intended, add --confirm-removals`,
  );
}

async function appendVersion(client, { previous, content, diff, restoredVersion }) {
  if (previous && diff.length === 0) {
    return { version: previous.catalog.meta.version, diff, isPublished: false };
  }

  const catalog = stampCatalog(content.catalog, {
    previousCatalog: previous?.catalog,
    diff,
    publishedAt: new Date().toISOString(),
  });
  const catalogJson = JSON.stringify(catalog);
  const byteCount = Buffer.byteLength(catalogJson);
  if (byteCount > MAX_CATALOG_BYTES) {
    throw new Error(
      `The catalog has ${formatMegabytes(byteCount)}; phones accept ${formatMegabytes(MAX_CATALOG_BYTES)}`,
    );
  }

  await insertVersion(client, { catalog, catalogJson, feeds: content.feeds, restoredVersion });
  return { version: catalog.meta.version, diff, isPublished: true };
}
