import { createStore } from 'zustand/vanilla';

import { createDeletionRequestRepository } from '../storage/deletionRequestRepository';

/** Holds the server-side deletion request, which stays queued until the server acknowledges it. */
export async function createDeletionStore({ services, entitlementDatabase, installId }) {
  const { appState, catalogApi, connectivity, errorReporter } = services;
  const repository = createDeletionRequestRepository(entitlementDatabase);
  const storedRequest = await repository.getRequest();

  return createStore((set, get) => {
    let isQueuing = false;
    let isRetryDue = false;

    async function sendQueuedRequest() {
      if (get().request?.status !== 'queued') return;
      if (get().isSending) {
        // The attempt in flight may have started before the connection returned.
        isRetryDue = true;
        return;
      }
      isRetryDue = false;
      set({ isSending: true });
      try {
        const reference = await catalogApi.requestDeletion(installId);
        const request = { status: 'acknowledged', reference };
        set({ request });
        await repository.saveRequest(request);
      } catch (error) {
        errorReporter.reportError(error);
      }
      set({ isSending: false });
      if (isRetryDue) await sendQueuedRequest();
    }

    return {
      request: storedRequest,
      isSending: false,

      /** Resolves after the first attempt to send. Rejects only when queuing fails. */
      async requestDeletion() {
        if (isQueuing || get().isSending) return;
        const request = { status: 'queued' };
        isQueuing = true;
        try {
          await repository.saveRequest(request);
        } finally {
          isQueuing = false;
        }
        set({ request });
        await sendQueuedRequest();
      },

      /** Retries now, on foreground and when the connection returns. Returns the stop function. */
      startMonitoring() {
        const unsubscribeFunctions = [
          appState.subscribeToForeground(sendQueuedRequest),
          connectivity.subscribe((isConnected) => {
            if (isConnected) sendQueuedRequest();
          }),
        ];
        sendQueuedRequest();
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
}
