import { calculateDistanceMiles, REGION_NAMES, summarizeRankings } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCatalogIndex, useFavoriteStore, useLocationStore } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import { findFavorite } from '../stores/favoriteStore';
import { RADII, SPACING } from '../styles/tokens';
import { getCategoryName } from '../utils/describePlace';
import { formatCount, formatMiles } from '../utils/formatNumbers';
import { joinDetails } from '../utils/formatText';
import { Icon } from './Icon';
import { PlaceBadges } from './PlaceBadges';
import { PlaceImage } from './PlaceImage';
import { PriceLabel } from './PriceLabel';
import { RatingLabel } from './RatingLabel';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

// A smaller picture leaves more width for the text on a narrow phone and at large text sizes.
function getImageSize({ width, fontScale }) {
  if (fontScale > 1.5) return 56;
  return width < 360 ? 84 : 104;
}

/**
 * `options` are those that passed the filter; by default, all of the place's. `days` (see
 * useVisitDays) decide which hazards show. `children` go under the row, inside its card.
 */
export const PlaceRow = memo(function PlaceRow({
  place,
  options,
  days,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const catalogIndex = useCatalogIndex();
  const position = useLocationStore((state) => state.position);
  const isSaved = useFavoriteStore((state) => findFavorite(state, place.id) !== null);

  const imageSize = getImageSize(useWindowDimensions());
  const shownOptions = options ?? catalogIndex.getOptions(place.id);
  const ranking = summarizeRankings(catalogIndex, place.id);
  const operatorCount = new Set(shownOptions.map(({ offering }) => offering?.providerName)).size;
  const details = joinDetails([
    place.kind === 'food' && getCategoryName(place),
    REGION_NAMES[place.region],
    position && formatMiles(calculateDistanceMiles(position, place)),
    operatorCount > 1 && formatCount(operatorCount, 'operator'),
  ]);

  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.row}
        pressedStyle={styles.pressedRow}
        {...touchableProps}
      >
        <View>
          <PlaceImage
            place={place}
            style={[
              styles.image,
              { width: imageSize, minHeight: imageSize, maxHeight: imageSize * 1.3 },
            ]}
          />
          {isSaved && (
            <View role="img" aria-label="Saved" style={styles.savedMark}>
              <Icon name="bookmark" size={14} color="primary" />
            </View>
          )}
        </View>
        <View style={styles.body}>
          <ThemedText variant="rowTitle" numberOfLines={4}>
            {place.name}
          </ThemedText>
          <ThemedText variant="secondary" color="secondary">
            {details}
          </ThemedText>
          {ranking ? (
            <RatingLabel {...ranking} />
          ) : (
            <ThemedText variant="secondary" color="secondary" numberOfLines={1}>
              {place.description}
            </ThemedText>
          )}
          <View style={styles.footer}>
            <PlaceBadges place={place} options={shownOptions} days={days} />
            <View style={styles.price}>
              <PriceLabel place={place} options={shownOptions} />
            </View>
          </View>
        </View>
      </Touchable>
      {children}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md - 2,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  pressedRow: { borderRadius: RADII.control, backgroundColor: colors.subtle },
  image: { flexGrow: 1, borderRadius: RADII.control },
  savedMark: {
    position: 'absolute',
    top: 6,
    left: 6,
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  body: { flex: 1, gap: 1, paddingTop: 2, paddingRight: SPACING.xs },
  footer: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-end',
    gap: SPACING.xs,
    paddingTop: SPACING.xs + 2,
  },
  price: { marginLeft: 'auto' },
}));
