import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  closeApp,
  enterForeground,
  flushPromises,
  INSTALL_ID,
  launchDeletionStore,
} from './launchStores';

const QUEUED = { status: 'queued' };
const ACKNOWLEDGED = { status: 'acknowledged', reference: 'DEL-7K2M-9QXA' };

let services;
let catalogApi;
let store;

beforeEach(async () => {
  services = createFakeServices();
  catalogApi = services.catalogApi;
  store = await launchDeletionStore(services);
});

/** Starts a request that the server does not answer. Returns the function that fails it. */
async function startUnansweredRequest() {
  let rejectRequest;
  catalogApi.requestDeletion.mockReturnValueOnce(
    new Promise((resolve, reject) => {
      rejectRequest = reject;
    }),
  );
  store.getState().requestDeletion();
  await flushPromises();
  return rejectRequest;
}

test('sends nothing until the visitor asks', async () => {
  await enterForeground(services);

  expect(store.getState().request).toBeNull();
  expect(catalogApi.requestDeletion).not.toHaveBeenCalled();
});

test("sends the install id and shows the server's reference", async () => {
  await store.getState().requestDeletion();

  expect(catalogApi.requestDeletion).toHaveBeenCalledWith(INSTALL_ID);
  expect(store.getState()).toMatchObject({ request: ACKNOWLEDGED, isSending: false });
});

test('keeps the reference after a restart and does not send again', async () => {
  await store.getState().requestDeletion();

  const nextStore = await launchDeletionStore(services);

  expect(nextStore.getState().request).toEqual(ACKNOWLEDGED);
  expect(catalogApi.requestDeletion).toHaveBeenCalledTimes(1);
});

test('sends one request for a double tap', async () => {
  await Promise.all([store.getState().requestDeletion(), store.getState().requestDeletion()]);

  expect(catalogApi.requestDeletion).toHaveBeenCalledTimes(1);
});

test('sends a new request after an acknowledged one', async () => {
  await store.getState().requestDeletion();
  catalogApi.requestDeletion.mockResolvedValueOnce('DEL-2222-3333');

  await store.getState().requestDeletion();

  expect(store.getState().request.reference).toBe('DEL-2222-3333');
});

test('rejects and sends nothing when queuing fails', async () => {
  services.database.setDiskFull('entitlement.db');

  await expect(store.getState().requestDeletion()).rejects.toThrow('disk is full');

  expect(store.getState().request).toBeNull();
  expect(catalogApi.requestDeletion).not.toHaveBeenCalled();
});

describe('a request in flight', () => {
  test('sets isSending', async () => {
    await startUnansweredRequest();

    expect(store.getState()).toMatchObject({ request: QUEUED, isSending: true });
  });

  test('is sent on the next launch when the app is killed', async () => {
    await startUnansweredRequest();

    expect((await launchDeletionStore(services)).getState().request).toEqual(ACKNOWLEDGED);
  });

  test('is retried when it fails after the connection returned', async () => {
    const rejectRequest = await startUnansweredRequest();
    services.connectivity.setConnected(true);

    rejectRequest(new Error('Request timed out'));
    await flushPromises();

    expect(store.getState().request).toEqual(ACKNOWLEDGED);
  });
});

describe('a request made offline', () => {
  beforeEach(() => {
    services.connectivity.setConnected(false);
    return store.getState().requestDeletion();
  });

  test('stays queued, also after a restart', async () => {
    expect(store.getState()).toMatchObject({ request: QUEUED, isSending: false });
    expect((await launchDeletionStore(services)).getState().request).toEqual(QUEUED);
  });

  test('is sent when the connection returns', async () => {
    services.connectivity.setConnected(true);
    await flushPromises();

    expect(store.getState().request).toEqual(ACKNOWLEDGED);
  });

  test('is sent on the next launch, not by the stopped store', async () => {
    closeApp();
    services.connectivity.setConnected(true);

    const nextStore = await launchDeletionStore(services);

    expect(nextStore.getState().request).toEqual(ACKNOWLEDGED);
    expect(store.getState().request).toEqual(QUEUED);
  });
});

test('a request that the server refused is reported, and retried on foreground', async () => {
  catalogApi.setServerDown(true);
  await store.getState().requestDeletion();
  catalogApi.setServerDown(false);

  await enterForeground(services);

  expect(services.errorReporter.reportError).toHaveBeenCalledTimes(1);
  expect(store.getState().request).toEqual(ACKNOWLEDGED);
});
