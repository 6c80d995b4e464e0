import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { createEntitlementRepository } from '../storage/entitlementRepository';
import { createPurchaseRepository } from '../storage/purchaseRepository';
import { calculateAccess, getExpiryTimerDelay } from './accessPeriod';
import { applyTimeout } from '../utils/applyTimeout';
import { loadEntitlement } from './loadEntitlement';
import { runPurchaseFlow } from './purchaseFlow';
import { createPurchaseLedger } from './purchaseLedger';

const LOADING_PRODUCT = { status: 'loading', displayPrice: null };
const UNAVAILABLE_PRODUCT = { status: 'unavailable', displayPrice: null };

/** Holds the trial and the pass. Resolves from local data; `startMonitoring` contacts the app store. */
export async function createAccessStore({ services, entitlementDatabase }) {
  const { appState, billing, clock, connectivity, errorReporter } = services;
  const reportError = (error) => errorReporter.reportError(error);
  const entitlementRepository = createEntitlementRepository(entitlementDatabase);
  const { installId, trialStartedAt, isWelcomeCompleted } = await loadEntitlement(
    services,
    entitlementRepository,
  );
  const ledger = await createPurchaseLedger({
    services,
    repository: createPurchaseRepository(entitlementDatabase),
    onChange: refreshState,
  });

  let isStarted = false;
  let isBuying = false;
  let activeRestoreCount = 0;
  let expiryTimer;
  let productRequest = null;

  function getPurchaseStatus() {
    if (isBuying) return 'buying';
    if (activeRestoreCount > 0) return 'restoring';
    return ledger.hasPendingPurchase() ? 'pending' : 'idle';
  }

  function deriveState() {
    const passExpiresAt = ledger.getPassExpiry();
    const access = calculateAccess({ trialStartedAt, passExpiresAt }, clock.getNow());
    return { passExpiresAt, access, purchaseStatus: getPurchaseStatus() };
  }

  function refreshState() {
    const { access, ...otherState } = deriveState();
    clearTimeout(expiryTimer);
    if (isStarted && access.kind !== 'expired') {
      expiryTimer = setTimeout(refreshState, getExpiryTimerDelay(access, clock.getNow()));
    }
    store.setState((state) => ({
      ...otherState,
      access: shallow(state.access, access) ? state.access : access,
    }));
  }

  async function completeWelcome() {
    store.setState({ needsWelcome: false });
    await entitlementRepository.markWelcomeCompleted().catch(reportError);
  }

  async function fetchProduct() {
    try {
      const product = await applyTimeout(billing.getProduct(), 'billing.getProduct');
      return product
        ? { status: 'ready', displayPrice: product.displayPrice }
        : UNAVAILABLE_PRODUCT;
    } catch (error) {
      reportError(error);
      return UNAVAILABLE_PRODUCT;
    }
  }

  async function loadProduct() {
    if (store.getState().product.status === 'ready') return;
    store.setState({ product: LOADING_PRODUCT });
    productRequest ??= fetchProduct();
    const product = await productRequest;
    productRequest = null;
    store.setState({ product });
  }

  async function buyPass() {
    if (isBuying || activeRestoreCount > 0) return 'ignored';
    isBuying = true;
    refreshState();
    try {
      return await runPurchaseFlow(services, ledger);
    } catch (error) {
      reportError(error);
      return 'error';
    } finally {
      isBuying = false;
      refreshState();
    }
  }

  async function restorePurchases() {
    activeRestoreCount += 1;
    refreshState();
    try {
      await ledger.syncPurchases();
      const { access, passExpiresAt } = store.getState();
      if (passExpiresAt === null) return 'nothing';
      return access.kind === 'pass' ? 'restored' : 'expired';
    } catch (error) {
      reportError(error);
      return 'error';
    } finally {
      activeRestoreCount -= 1;
      refreshState();
    }
  }

  function checkAccess() {
    refreshState();
    ledger.syncPurchases().catch(reportError);
    if (store.getState().product.status === 'unavailable') loadProduct();
  }

  function startMonitoring() {
    let wasOffline = false;
    const unsubscribeFunctions = [
      billing.subscribeToPurchases((purchase) => ledger.recordPurchases([purchase])),
      // Timers pause in the background, and Google Play sends no event to a suspended app.
      appState.subscribeToForeground(checkAccess),
      connectivity.subscribe((isConnected) => {
        if (isConnected && wasOffline) checkAccess();
        wasOffline = !isConnected;
      }),
    ];
    isStarted = true;
    checkAccess();
    return () => {
      isStarted = false;
      clearTimeout(expiryTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  const store = createStore(() => ({
    installId,
    trialStartedAt,
    needsWelcome: !isWelcomeCompleted,
    product: LOADING_PRODUCT,
    ...deriveState(),
    completeWelcome,
    loadProduct,
    buyPass,
    restorePurchases,
    startMonitoring,
  }));
  return store;
}
