import { SourceError } from './SourceError.js';

export const USER_AGENT = 'KakouSourceCheck/1.0';

async function readBody(response, maxBytes) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new SourceError('unreadable', `The response is larger than ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function convertError(error, timeoutMs) {
  if (error instanceof SourceError) return error;
  const options = { cause: error };
  if (error.name === 'TimeoutError') {
    return new SourceError('unreadable', `Timed out after ${timeoutMs / 1000} s`, options);
  }
  if (error.cause?.code === 'ENOTFOUND') {
    return new SourceError('dead', 'The host name does not resolve', options);
  }
  const cause = error.cause?.code ?? error.cause?.message ?? error.message;
  return new SourceError('unreadable', `The request failed: ${cause}`, options);
}

/**
 * Sends one GET request without following redirects, and returns `{ status, headers, body }`.
 * `body` is null unless the status is 2xx. `timeoutMs` includes reading the body, and `maxBytes`
 * applies after decompression. Throws SourceError.
 */
export async function sendRequest(url, { timeoutMs, maxBytes }) {
  try {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { 'user-agent': USER_AGENT },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) await response.body?.cancel();
    const body = response.ok ? await readBody(response, maxBytes) : null;
    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    throw convertError(error, timeoutMs);
  }
}
