import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PlaceImage } from '../../../components/PlaceImage';
import { ThemedText } from '../../../components/ThemedText';
import { useCatalogIndex } from '../../../hooks/useStores';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';

function Caption({ text, style }) {
  const styles = useStyles();
  return (
    <ThemedText
      variant="badge"
      color="onHeader"
      maxFontSizeMultiplier={1.4}
      style={[styles.caption, style]}
    >
      {text}
    </ThemedText>
  );
}

function PhotoPage({ place, photo, counter, size }) {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View>
      <PlaceImage
        place={place}
        photoUrl={photo.url}
        onError={() => setHasFailed(true)}
        style={size}
      />
      <View style={styles.captions}>
        {!hasFailed && <Caption text={`Photo: ${photo.credit}`} style={styles.credit} />}
        {counter && <Caption text={counter} style={styles.counter} />}
      </View>
    </View>
  );
}

/** Pages through the photos of `place`; without any, shows its artwork. */
export function PhotoGallery({ place, height }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const photos = useCatalogIndex().getPhotos(place.id);
  const size = { width: useWindowDimensions().width, height };

  return (
    <View style={styles.gallery}>
      {photos.length === 0 ? (
        <PlaceImage place={place} style={size} />
      ) : (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          aria-label="Photos"
          tabIndex={0}
        >
          {photos.map((photo, photoIndex) => (
            <PhotoPage
              key={`${photoIndex} ${photo.url}`}
              place={place}
              photo={photo}
              counter={photos.length > 1 && `${photoIndex + 1} / ${photos.length}`}
              size={size}
            />
          ))}
        </ScrollView>
      )}
      <LinearGradient
        colors={[colors.scrimLight, colors.scrimClear]}
        style={styles.statusBarScrim}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  gallery: { backgroundColor: colors.header },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 96,
    pointerEvents: 'none',
  },
  captions: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: RADII.sheet + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
  },
  caption: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.md,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  credit: { flexShrink: 1 },
  counter: { flexShrink: 0, marginLeft: 'auto' },
}));
