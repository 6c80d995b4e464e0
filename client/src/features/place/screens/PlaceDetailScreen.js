import { memo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaceGate } from '../../../components/PlaceGate';
import { createStylesHook } from '../../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADII } from '../../../styles/tokens';
import { PhotoGallery } from '../components/PhotoGallery';
import { PlaceActions } from '../components/PlaceActions';
import { PlaceBody } from '../components/PlaceBody';
import { PlaceTopBar } from '../components/PlaceTopBar';

const GALLERY_HEIGHT_FRACTION = 0.36;

export function PlaceDetailScreen({ route }) {
  return (
    <PlaceGate placeId={route.params.placeId}>
      {(place) => <PlaceDetail key={place.id} place={place} />}
    </PlaceGate>
  );
}

// Memoized, because the top bar's state changes in the middle of a scroll.
const PlaceContent = memo(function PlaceContent({ place, galleryHeight }) {
  return (
    <>
      <PhotoGallery place={place} height={galleryHeight} />
      <PlaceBody place={place} />
    </>
  );
});

function PlaceDetail({ place }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_FRACTION);
  const [isPastGallery, setIsPastGallery] = useState(false);
  const galleryEndOffset = galleryHeight - RADII.sheet - top - MIN_TARGET_SIZE;

  return (
    <View style={styles.screen}>
      <PlaceTopBar place={place} isSolid={isPastGallery} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastGallery(nativeEvent.contentOffset.y > galleryEndOffset)
        }
      >
        <PlaceContent place={place} galleryHeight={galleryHeight} />
      </ScrollView>
      <PlaceActions place={place} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
}));
