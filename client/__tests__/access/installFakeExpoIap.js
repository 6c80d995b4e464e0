import { Platform } from 'react-native';

const IOS_PRODUCT_IDS = ['pass_30_days'];
const ANDROID_PRODUCT_IDS = ['pass_30_days_1', 'pass_30_days_2', 'pass_30_days_3'];

// expo-iap remembers iOS transaction ids for the process's lifetime, so ids are never reused.
let purchaseCount = 0;

function createNativeError(code) {
  return Object.assign(new Error(`Native error ${code}`), { code });
}

/**
 * Replaces the native module under expo-iap, whose JavaScript then runs unchanged. Its behavior
 * follows the Swift and Kotlin source of expo-iap 5.8 and OpenIAP 3.6 for the current Platform.OS.
 */
export function installFakeExpoIap({ clock }) {
  const isIos = Platform.OS === 'ios';
  const productIds = isIos ? IOS_PRODUCT_IDS : ANDROID_PRODUCT_IDS;
  const finishedPurchases = new Set();
  let purchases = [];
  let listeners = [];
  let isConnected = false;
  let buyOutcome = 'purchased';
  let deferredProductId;

  function emitEvent(eventName, payload) {
    listeners.filter(({ name }) => name === eventName).forEach(({ listener }) => listener(payload));
  }

  function serializePurchase(purchase) {
    if (isIos) return { ...purchase };
    return { ...purchase, isAcknowledgedAndroid: finishedPurchases.has(purchase) };
  }

  function emitPurchase(purchase) {
    emitEvent('purchase-updated', serializePurchase(purchase));
  }

  function addPurchase({ isFinished = false, ...fields } = {}) {
    purchaseCount += 1;
    const isPending = fields.purchaseState === 'pending';
    const purchase = {
      id: String(purchaseCount),
      transactionId: isPending ? null : String(purchaseCount),
      purchaseToken: `token-${purchaseCount}`,
      productId: productIds[0],
      purchaseState: 'purchased',
      transactionDate: clock.getNow().getTime(),
      store: isIos ? 'apple' : 'google',
      quantity: 1,
      isAutoRenewing: false,
      ...fields,
    };
    purchases.push(purchase);
    if (isFinished) finishedPurchases.add(purchase);
    return purchase;
  }

  /** Both platforms emit the error. iOS also throws it; Android resolves with an empty list. */
  function failRequest(code) {
    emitEvent('purchase-error', { code, message: `Native error ${code}` });
    if (isIos) throw createNativeError(code);
    return [];
  }

  function deliverPurchase(fields) {
    const purchase = addPurchase(fields);
    emitPurchase(purchase);
    return isIos ? serializePurchase(purchase) : [serializePurchase(purchase)];
  }

  function requestPurchase(payload) {
    const productId = isIos ? payload.request.apple.sku : payload.skus[0];
    if (!productIds.includes(productId)) return failRequest('sku-not-found');
    if (!isIos && purchases.some((purchase) => purchase.productId === productId)) {
      return failRequest('already-owned');
    }
    if (buyOutcome === 'cancelled') return failRequest('user-cancelled');
    if (buyOutcome === 'error') return failRequest('network-error');
    if (buyOutcome === 'purchased') return deliverPurchase({ productId });
    if (!isIos) return deliverPurchase({ productId, purchaseState: 'pending' });
    deferredProductId = productId;
    return failRequest('deferred-payment');
  }

  function fetchProducts(...parameters) {
    const [type, skus] = isIos ? [parameters[0].type, parameters[0].skus] : parameters;
    // StoreKit's non-renewing subscription is not of the type 'in-app'.
    if (isIos && type === 'in-app') return [];
    return skus
      .filter((id) => productIds.includes(id))
      .map((id) => ({ id, platform: Platform.OS, displayPrice: '$4.99' }));
  }

  function getAvailableItems(_, isActiveOnlyIos) {
    const activePurchases = purchases.filter(({ revocationDateIOS }) => !revocationDateIOS);
    return (isActiveOnlyIos ? activePurchases.slice(-1) : purchases).map(serializePurchase);
  }

  function finishByToken(token) {
    finishedPurchases.add(purchases.find(({ purchaseToken }) => purchaseToken === token));
  }

  function mockConnectedMethod(implementation) {
    return jest.fn(async (...parameters) => {
      if (!isConnected) throw createNativeError('not-prepared');
      return implementation(...parameters);
    });
  }

  const nativeModule = {
    addListener: jest.fn((name, listener) => {
      listeners.push({ name, listener });
    }),
    initConnection: jest.fn(async () => {
      isConnected = true;
      return true;
    }),
    fetchProducts: mockConnectedMethod(fetchProducts),
    getAvailableItems: mockConnectedMethod(getAvailableItems),
    requestPurchase: mockConnectedMethod(requestPurchase),
    finishTransaction: mockConnectedMethod(({ purchaseToken }) => finishByToken(purchaseToken)),
    acknowledgePurchaseAndroid: mockConnectedMethod(finishByToken),
    consumePurchaseAndroid: mockConnectedMethod((token) => {
      purchases = purchases.filter(({ purchaseToken }) => purchaseToken !== token);
    }),
  };
  registerNativeModule(nativeModule);

  return {
    nativeModule,
    addPurchase,
    emitEvent,
    emitPurchase,
    listPurchases: () => purchases,
    isFinished: (purchase) => finishedPurchases.has(purchase),

    /** `outcome`: 'purchased', 'cancelled', 'pending' or 'error'. */
    setBuyOutcome(outcome) {
      buyOutcome = outcome;
    },

    /** Returns the approved purchase without emitting it. */
    approvePendingPurchase() {
      if (isIos) return addPurchase({ productId: deferredProductId });
      const purchase = purchases.find(({ purchaseState }) => purchaseState === 'pending');
      return Object.assign(purchase, { purchaseState: 'purchased', transactionId: purchase.id });
    },

    loseConnection() {
      isConnected = false;
    },

    endAppProcess() {
      isConnected = false;
      listeners = [];
    },
  };
}

let currentNativeModule;

/** expo-iap caches its native module, so the registered one forwards to the latest fake. */
function registerNativeModule(nativeModule) {
  currentNativeModule = nativeModule;
  globalThis.expo.modules.ExpoIap = Object.fromEntries(
    Object.keys(nativeModule).map((name) => [
      name,
      (...parameters) => currentNativeModule[name](...parameters),
    ]),
  );
}
