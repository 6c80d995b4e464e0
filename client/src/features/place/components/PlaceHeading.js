import { View } from 'react-native';
import { ChipScroller } from '../../../components/Chip';
import { OpeningStatus } from '../../../components/OpeningStatus';
import { ClosedBadge } from '../../../components/PlaceBadges';
import { RatingLabel } from '../../../components/RatingLabel';
import { Row } from '../../../components/Row';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useLinks } from '../../../hooks/useLinks';
import { useCatalogIndex } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { describeCategoryAndRegion } from '../../../utils/describePlace';

export function PlaceHeading({ place }) {
  const styles = useStyles();
  const catalogIndex = useCatalogIndex();
  const { openWebPage } = useLinks();
  const rankings = catalogIndex.getRankings(place.id);

  return (
    <View style={styles.heading}>
      <Row isSpread>
        <ThemedText variant="secondary" weight="semibold" color="link">
          {describeCategoryAndRegion(place)}
        </ThemedText>
        <ClosedBadge place={place} />
        <OpeningStatus place={place} />
      </Row>
      <ThemedText variant="title" role="heading">
        {place.name}
      </ThemedText>
      {rankings.length > 0 && (
        <ChipScroller style={styles.rankings} contentContainerStyle={styles.rankingsContent}>
          {rankings.map((ranking, rankingIndex) => (
            <Touchable
              key={rankingIndex}
              role="link"
              onPress={() => openWebPage(ranking.url)}
              style={styles.ranking}
            >
              <RatingLabel {...ranking} />
            </Touchable>
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: { gap: 2 },
  rankings: { marginTop: SPACING.sm, marginHorizontal: -SPACING.xl },
  rankingsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  ranking: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md - 2,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
