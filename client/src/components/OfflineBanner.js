import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCatalogIndex, useCatalogStore, useDeviceStore } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { formatHawaiiDate } from '../utils/formatDates';
import { IconText } from './IconText';

export function OfflineBanner({ style }) {
  const styles = useStyles();
  const catalogIndex = useCatalogIndex();
  const failure = useCatalogStore((state) => state.failure);
  const isConnected = useDeviceStore((state) => state.isConnected);
  const isVisible = catalogIndex !== null && (!isConnected || failure !== null);
  const cause = isConnected && failure === 'storage' ? 'No space to update' : 'Offline';
  useAnnouncement(isVisible && cause);
  if (!isVisible) return null;

  return (
    <View role="alert" style={[styles.banner, style]}>
      <IconText icon="cloud-offline-outline" color="warning" weight="semibold">
        {`${cause} – data from ${formatHawaiiDate(catalogIndex.catalog.meta.publishedAt)}`}
      </IconText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.control,
    backgroundColor: colors.warningFill,
  },
}));
