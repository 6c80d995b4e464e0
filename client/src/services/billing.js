import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { appStore } from './billingAppStore';
import { playStore } from './billingPlayStore';

function getPurchaseStatus({ purchaseState, revocationDateIOS }) {
  if (revocationDateIOS) return 'revoked';
  return purchaseState === 'purchased' ? 'purchased' : 'pending';
}

function convertErrorToResult(error) {
  if (error.code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if ([ErrorCode.Pending, ErrorCode.DeferredPayment].includes(error.code)) {
    return { status: 'pending' };
  }
  return { status: 'error', error };
}

/**
 * Sells the 30-day pass through the platform's store. A purchase is
 * `{ transactionId, purchasedAt, status: 'purchased' | 'pending' | 'revoked', receipt }`.
 */
export function createBilling() {
  const store = Platform.OS === 'ios' ? appStore : playStore;
  const subscribers = new Set();
  let isListening = false;
  let activeRequest = null;

  const isPassPurchase = ({ productId }) => store.productIds.includes(productId);

  function convertPurchase(nativePurchase) {
    return {
      transactionId: store.getTransactionId(nativePurchase),
      purchasedAt: new Date(nativePurchase.transactionDate).toISOString(),
      status: getPurchaseStatus(nativePurchase),
      receipt: nativePurchase.purchaseToken ?? null,
      nativePurchase,
    };
  }

  function convertPurchaseToResult(purchase) {
    if (purchase.status !== 'revoked') return { status: purchase.status, purchase };
    return convertErrorToResult(new Error(`Transaction ${purchase.transactionId} is revoked`));
  }

  function handlePurchaseEvent(nativePurchase) {
    if (!isPassPurchase(nativePurchase)) return;
    const purchase = convertPurchase(nativePurchase);
    // The replay of an earlier transaction is not the outcome of the active request.
    if (activeRequest && !activeRequest.ownedIds.includes(purchase.transactionId)) {
      activeRequest.resolve(convertPurchaseToResult(purchase));
    }
    subscribers.forEach((subscriber) => subscriber(purchase));
  }

  function addNativeListeners() {
    if (isListening) return;
    purchaseUpdatedListener(handlePurchaseEvent);
    purchaseErrorListener((error) => activeRequest?.resolve(convertErrorToResult(error)));
    isListening = true;
  }

  /** `initConnection` keeps a live connection and replaces a lost one, so every call starts here. */
  async function ensureConnection() {
    addNativeListeners();
    if (!(await initConnection())) throw new Error('initConnection returned false');
  }

  async function listOwnedPurchases() {
    await ensureConnection();
    return (await store.listPurchases()).filter(isPassPurchase);
  }

  /** The outcome arrives as an event, as the call's result, or as both. The first one counts. */
  function sendRequest(request, ownedIds) {
    return new Promise((resolve, reject) => {
      activeRequest = { ownedIds, resolve };
      requestPurchase({ request, type: 'in-app' })
        .then((response) => {
          const [nativePurchase] = [response ?? []].flat();
          if (nativePurchase) resolve(convertPurchaseToResult(convertPurchase(nativePurchase)));
        })
        .catch(reject);
    });
  }

  return {
    /** Returns `{ displayPrice }`, or null when the store does not offer the pass. */
    async getProduct() {
      await ensureConnection();
      const products = await fetchProducts({
        skus: store.productIds,
        type: store.productQueryType,
      });
      return products?.length ? { displayPrice: products[0].displayPrice } : null;
    },

    /**
     * Returns `{ status: 'purchased' | 'cancelled' | 'pending' | 'error', purchase?, error? }` and
     * never rejects. Calls must not overlap.
     */
    async buy() {
      try {
        const ownedPurchases = await listOwnedPurchases();
        const request = await store.prepareRequest(ownedPurchases);
        return await sendRequest(request, ownedPurchases.map(store.getTransactionId));
      } catch (error) {
        return convertErrorToResult(error);
      } finally {
        activeRequest = null;
      }
    },

    /** Returns the account's purchases. It shows no sign-in prompt. */
    async restore() {
      return (await listOwnedPurchases()).map(convertPurchase);
    },

    /** Confirms delivery to the store. Call it only after `purchase` is stored; it is idempotent. */
    async finishPurchase({ nativePurchase }) {
      if (nativePurchase.isAcknowledgedAndroid) return;
      await finishTransaction({ purchase: nativePurchase, isConsumable: false });
    },

    /** Events start once another method has connected. Returns the unsubscribe function. */
    subscribeToPurchases(listener) {
      subscribers.add(listener);
      return () => subscribers.delete(listener);
    },
  };
}
