import { waitUntil } from './waitUntil.js';

export async function fetchJson(url) {
  return (await fetch(url)).json();
}

/** Posts `body` to /deletion: a string as it is, anything else as JSON. */
export function postDeletion(serverUrl, body, headers) {
  return fetch(`${serverUrl}/deletion`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

export function waitForVersion(serverUrl, version) {
  return waitUntil(async () => (await fetchJson(`${serverUrl}/catalog/meta`)).version === version);
}
