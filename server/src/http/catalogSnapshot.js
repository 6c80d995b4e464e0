import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { calculateHash } from '../calculateHash.js';

export const CATALOG_HEADERS = { 'cache-control': 'no-cache', 'x-content-type-options': 'nosniff' };

// Qualities 10 and 11 take seconds, and a publication is to be served within five.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Prepares every response to GET /catalog for one version, as `{ statusCode, headers, body }`. */
export async function createSnapshot({ version, publishedAt, catalogJson }) {
  const plainBody = Buffer.from(catalogJson);
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(plainBody, BROTLI_OPTIONS),
    promisify(gzip)(plainBody, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  const etag = `W/"${calculateHash(plainBody).slice(0, 32)}"`;
  const cacheHeaders = { ...CATALOG_HEADERS, etag, vary: 'accept-encoding' };

  function createResponse(body, encodingHeaders) {
    const headers = {
      ...cacheHeaders,
      ...encodingHeaders,
      'content-type': 'application/json; charset=utf-8',
      'content-length': body.length,
    };
    return { statusCode: 200, headers, body };
  }

  return {
    meta: { version, publishedAt: publishedAt.toISOString() },
    etag,
    responses: {
      br: createResponse(brotliBody, { 'content-encoding': 'br' }),
      gzip: createResponse(gzipBody, { 'content-encoding': 'gzip' }),
      identity: createResponse(plainBody),
      notModified: { statusCode: 304, headers: cacheHeaders },
    },
  };
}
