import { useEffect } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAccessStore, useShowToast } from '../../../hooks/useStores';

const PENDING_TITLE = 'Awaiting store approval';
const NO_PRICE_TEXT = 'We couldn’t get the price from the store.';

const BUY_TOASTS = {
  purchased: { message: 'Mahalo! Your 30-day pass is active.' },
  error: { message: 'The store couldn’t complete the purchase. Please try again.', isError: true },
};

const RESTORE_TOASTS = {
  restored: { message: 'Your pass is restored.' },
  expired: { message: 'We found your earlier pass, but it has ended.', isError: true },
  nothing: { message: 'Nothing to restore for this store account.', isError: true },
  error: { message: 'Couldn’t reach the store. Please try again.', isError: true },
};

/** Buy stays enabled during a pending purchase: Apple never reports a declined request. */
export function PurchaseButtons({ hasPass, onPurchased }) {
  const { product, purchaseStatus, loadProduct, buyPass, restorePurchases } = useAccessStore();
  const showToast = useShowToast();
  const isPending = purchaseStatus === 'pending';

  useAnnouncement(isPending && PENDING_TITLE);
  useAnnouncement(product.status === 'unavailable' && NO_PRICE_TEXT);

  useEffect(() => {
    loadProduct();
  }, [loadProduct]);

  // At the bottom, a toast would cover the button with which to try again.
  function showOutcome(toast) {
    showToast({ ...toast, isAtTop: true });
  }

  async function handleBuy() {
    const outcome = await buyPass();
    if (BUY_TOASTS[outcome]) showOutcome(BUY_TOASTS[outcome]);
    if (outcome === 'purchased') onPurchased();
  }

  async function handleRestore() {
    showOutcome(RESTORE_TOASTS[await restorePurchases()]);
  }

  return (
    <>
      {isPending && (
        <Notice
          icon="hourglass-outline"
          title={PENDING_TITLE}
          lines={['Your pass starts as soon as it is approved.']}
        />
      )}
      {product.status === 'unavailable' && (
        <Notice
          icon="cloud-offline-outline"
          lines={[NO_PRICE_TEXT]}
          actionLabel="Retry"
          onAction={loadProduct}
        />
      )}
      <Button
        label={
          product.displayPrice ? `Buy 30-day pass · ${product.displayPrice}` : 'Buy 30-day pass'
        }
        variant={hasPass ? 'subtle' : 'accent'}
        isBusy={product.status === 'loading' || purchaseStatus === 'buying'}
        disabled={product.status !== 'ready' || purchaseStatus === 'restoring'}
        onPress={handleBuy}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        isBusy={purchaseStatus === 'restoring'}
        disabled={purchaseStatus === 'buying'}
        onPress={handleRestore}
      />
    </>
  );
}
