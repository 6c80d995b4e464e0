import { useBottomInsets } from '../hooks/useBottomInsets';
import { useCatalogStore, useDeviceStore } from '../hooks/useStores';
import { ListSkeleton } from './ListSkeleton';
import { MessageView } from './MessageView';
import { ScrollBody } from './ScrollBody';

function describeCause(failure, isConnected) {
  if (failure === 'storage') return 'There isn’t enough space on this phone to keep it.';
  return isConnected ? 'We couldn’t reach our server.' : 'Your phone is offline.';
}

/** Renders `children` once there is a catalog, and the state of the first download until then. */
export function CatalogGate({ children }) {
  const hasCatalog = useCatalogStore((state) => state.catalogIndex !== null);
  return hasCatalog ? children : <FirstDownloadStatus />;
}

function FirstDownloadStatus() {
  const { failure, isRefreshing, refreshCatalog } = useCatalogStore();
  const isConnected = useDeviceStore((state) => state.isConnected);
  const { aboveTabBar } = useBottomInsets();

  if (!failure) return <ListSkeleton label="Downloading the guide…" />;
  return (
    <ScrollBody bottomInset={aboveTabBar}>
      <MessageView
        scene="lighthouse"
        title="The guide isn’t downloaded yet"
        text={`${describeCause(failure, isConnected)} After one download, Kākou works offline.`}
        actionLabel="Retry"
        actionIcon="refresh"
        isBusy={isRefreshing}
        onAction={refreshCatalog}
      />
    </ScrollBody>
  );
}
