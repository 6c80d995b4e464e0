import { MAX_CATALOG_BYTES, parseCatalog, parseCatalogMeta } from '@kakou/core';
import { applyTimeout } from '../utils/applyTimeout';

function assertBodySize(url, byteCount) {
  if (byteCount > MAX_CATALOG_BYTES) {
    throw new Error(`${url} returned ${byteCount} bytes; the limit is ${MAX_CATALOG_BYTES}`);
  }
}

async function readJsonBody(url, response) {
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  // Content-Length may be absent or count compressed bytes, so the body is measured as well.
  assertBodySize(url, Number(response.headers.get('Content-Length')));
  const bodyText = await response.text();
  assertBodySize(url, new TextEncoder().encode(bodyText).length);
  try {
    return JSON.parse(bodyText);
  } catch (error) {
    throw new Error(`${url} returned a body that is not complete JSON`, { cause: error });
  }
}

/** Returns the client of the content server at `serverUrl`, which may have a path prefix. */
export function createCatalogApi({ serverUrl, fetch = globalThis.fetch }) {
  const baseUrl = serverUrl.replace(/\/+$/, '');

  function resolveUrl(relativeUrl) {
    return `${baseUrl}/${relativeUrl.replace(/^\//, '')}`;
  }

  async function requestJson(path, options) {
    const url = resolveUrl(path);
    const controller = new AbortController();
    try {
      const request = fetch(url, { ...options, credentials: 'omit', signal: controller.signal });
      return await applyTimeout(
        request.then((response) => readJsonBody(url, response)),
        url,
      );
    } catch (error) {
      controller.abort();
      throw error;
    }
  }

  function getJson(path) {
    // expo/fetch ignores the `cache` option, so the header requests revalidation.
    return requestJson(path, { headers: { 'Cache-Control': 'no-cache' } });
  }

  return {
    resolveUrl,

    async fetchMeta() {
      return parseCatalogMeta(await getJson('catalog/meta'));
    },

    async fetchCatalog() {
      return parseCatalog(await getJson('catalog'));
    },

    async requestDeletion(installId) {
      const body = await requestJson('deletion', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ installId }),
      });
      if (typeof body?.reference !== 'string' || body.reference === '') {
        throw new Error('POST /deletion returned no reference');
      }
      return body.reference;
    },
  };
}
