import { createHash, randomUUID } from 'node:crypto';
import { postDeletion } from '../../test/support/api.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { holdLock, waitForBlockedQueries } from './support/locks.js';
import { setUpServerFixture } from './support/serverFixture.js';

const fixture = setUpServerFixture();
const installId = randomUUID();

async function requestReference(server) {
  return (await (await postDeletion(server.url, { installId })).json()).reference;
}

async function requestStatus(server, headers) {
  return (await postDeletion(server.url, { installId: randomUUID() }, headers)).status;
}

test('stores a hash of the install ID with the reference, and not the ID', async () => {
  const reference = await requestReference(await fixture.startServer());

  expect(await fixture.database.query('SELECT * FROM deletion_requests')).toEqual([
    {
      install_id_hash: createHash('sha256').update(installId).digest('hex'),
      reference,
      requested_at: expect.anything(),
    },
  ]);
});

test('gives one reference to simultaneous requests at two processes', async () => {
  const servers = await Promise.all([fixture.startServer(), fixture.startServer()]);

  const references = await Promise.all([...servers, ...servers].map(requestReference));

  expect([...new Set(references)]).toEqual([expect.any(String)]);
});

test('logs neither install IDs nor addresses', async () => {
  const server = await fixture.startServer({ environment: { TRUST_PROXY: 'loopback' } });
  const headers = { 'x-forwarded-for': '203.0.113.7' };
  await postDeletion(server.url, { installId }, headers);
  await postDeletion(server.url, `{"installId": ${installId}`, headers);
  await fetch(`${server.url}/deletion/${installId}`, { headers });
  await fixture.database.query('DROP TABLE deletion_requests');
  await postDeletion(server.url, { installId }, headers);

  const { stdout, stderr } = await server.stop();

  expect(stdout).toContain('The database is unavailable');
  expect(stdout + stderr).not.toMatch(new RegExp(`${installId}|203.0.113.7|remoteAddress`));
});

describe('rate limit', () => {
  test('accepts 200 phones behind one address', async () => {
    const server = await fixture.startServer();

    const statuses = [];
    for (let count = 0; count < 200; count += 1) statuses.push(await requestStatus(server));

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  test('answers a flood with 429, whatever address it claims', async () => {
    const server = await fixture.startServer({ environment: { DELETION_RATE_LIMIT: '1' } });
    await requestStatus(server);

    expect(await requestStatus(server, { 'x-forwarded-for': '203.0.113.7' })).toBe(429);
  });

  test('counts each address behind a trusted proxy separately', async () => {
    const environment = { DELETION_RATE_LIMIT: '1', TRUST_PROXY: 'loopback' };
    const server = await fixture.startServer({ environment });
    await requestStatus(server, { 'x-forwarded-for': '203.0.113.7' });

    expect(await requestStatus(server, { 'x-forwarded-for': '203.0.113.8' })).toBe(200);
  });
});

test('finishes a request in progress before it shuts down', async () => {
  const server = await fixture.startServer();
  const releaseLock = await holdLock(fixture.pool, 'LOCK TABLE deletion_requests');
  const pendingStatus = requestStatus(server);
  await waitForBlockedQueries(fixture.database, { tableName: 'deletion_requests', count: 1 });

  const exit = server.stop();
  await waitUntil(() => server.output.stdout.includes('Shutting down'));
  releaseLock();

  expect(await pendingStatus).toBe(200);
  expect((await exit).exitCode).toBe(0);
});
