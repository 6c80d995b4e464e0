import { REGION_NAMES, summarizeRankings } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { PlaceImage } from '../../../components/PlaceImage';
import { PriceLabel } from '../../../components/PriceLabel';
import { RatingLabel } from '../../../components/RatingLabel';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useCatalogIndex } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';

function PlaceCard({ place, options }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const ranking = summarizeRankings(useCatalogIndex(), place.id);
  return (
    <Touchable
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      style={styles.card}
    >
      <PlaceImage place={place} style={styles.image} />
      <View style={styles.body}>
        <ThemedText variant="rowTitle" numberOfLines={1}>
          {place.name}
        </ThemedText>
        <Row isSpread>
          <ThemedText variant="secondary" color="secondary">
            {REGION_NAMES[place.region]}
          </ThemedText>
          <PriceLabel place={place} options={options} />
        </Row>
        {ranking && <RatingLabel {...ranking} />}
      </View>
    </Touchable>
  );
}

export function PlaceCarousel({ title, places, optionsByPlaceId, onSeeAll }) {
  const styles = useStyles();
  if (places.length === 0) return null;
  return (
    <Section title={title} actionLabel="See all" onAction={onSeeAll}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {places.map((place) => (
          <PlaceCard key={place.id} place={place} options={optionsByPlaceId?.get(place.id)} />
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { width: 228, borderRadius: RADII.card, backgroundColor: colors.card, overflow: 'hidden' },
  image: { height: 132 },
  body: { gap: 2, padding: SPACING.md },
}));
