import { REGION_NAMES } from '@kakou/core';
import { IslandMap, MapMarker } from '../../../components/IslandMap';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { formatActivityCount, groupThousands } from '../../../utils/formatNumbers';

const LABEL_POSITIONS = {
  north: { lat: 22.195, lng: -159.47 },
  east: { lat: 22.065, lng: -159.355 },
  south: { lat: 21.915, lng: -159.46 },
  west: { lat: 21.965, lng: -159.7 },
  canyon: { lat: 22.1, lng: -159.655 },
};

/** `places` are the activities that fit the group. */
export function RegionExplorer({ places, onSelect }) {
  const styles = useStyles();
  return (
    <Section title="Explore by region">
      <ThemedText variant="secondary" color="secondary" style={styles.caption}>
        Activities for you in each part of the island
      </ThemedText>
      <IslandMap style={styles.map}>
        {Object.entries(REGION_NAMES).map(([region, name]) => {
          const count = places.filter((place) => place.region === region).length;
          return (
            <MapMarker key={region} {...LABEL_POSITIONS[region]}>
              <Touchable
                aria-label={`${name}: ${formatActivityCount(count)}`}
                onPress={() => onSelect(region)}
                style={styles.label}
              >
                <ThemedText variant="rowTitle" weight="bold" maxFontSizeMultiplier={1.2}>
                  {groupThousands(count)}
                </ThemedText>
                <ThemedText variant="badge" color="secondary" maxFontSizeMultiplier={1.2}>
                  {name}
                </ThemedText>
              </Touchable>
            </MapMarker>
          );
        })}
      </IslandMap>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  caption: { marginTop: -SPACING.md },
  map: { borderRadius: RADII.card, backgroundColor: colors.sea, overflow: 'hidden' },
  label: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
