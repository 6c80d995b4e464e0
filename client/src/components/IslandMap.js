import { ISLAND_OUTLINE } from '@kakou/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Polygon, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { ThemedText } from './ThemedText';

const BOUNDS = { west: -159.84, east: -159.24, north: 22.28, south: 21.82 };
// At 22° north a degree of longitude is 0.927 of a degree of latitude, which gives this size.
const WIDTH = 400;
const HEIGHT = 331;

function projectPoint({ lat, lng }) {
  return {
    x: ((lng - BOUNDS.west) / (BOUNDS.east - BOUNDS.west)) * WIDTH,
    y: ((BOUNDS.north - lat) / (BOUNDS.north - BOUNDS.south)) * HEIGHT,
  };
}

const COASTLINE = ISLAND_OUTLINE.map(([lng, lat]) => projectPoint({ lat, lng }))
  .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
  .join(' ');

/** Our own drawing of Kauaʻi, which needs no connection. `children` are MapMarkers. */
export function IslandMap({ children, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.map, style]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id="land" cx="54%" cy="44%" r="58%">
            <Stop offset="0" stopColor={colors.landHigh} />
            <Stop offset="1" stopColor={colors.land} />
          </RadialGradient>
        </Defs>
        <Polygon
          points={COASTLINE}
          stroke={colors.seaShallow}
          strokeWidth={30}
          strokeLinejoin="round"
        />
        <Polygon
          points={COASTLINE}
          fill="url(#land)"
          stroke={colors.shore}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      {children}
      <ThemedText
        variant="badge"
        weight="regular"
        color="secondary"
        maxFontSizeMultiplier={1}
        style={styles.credit}
      >
        © OpenStreetMap contributors
      </ThemedText>
    </View>
  );
}

/** Centers `children` on a coordinate of an IslandMap. */
export function MapMarker({ lat, lng, children }) {
  const { x, y } = projectPoint({ lat, lng });
  const position = { left: `${(x / WIDTH) * 100}%`, top: `${(y / HEIGHT) * 100}%` };
  return <View style={[styles.marker, position]}>{children}</View>;
}

const MARKER_BOX_SIZE = 160;

const styles = StyleSheet.create({
  map: { aspectRatio: WIDTH / HEIGHT },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    marginLeft: -MARKER_BOX_SIZE / 2,
    marginTop: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  credit: { position: 'absolute', left: 12, bottom: 4, fontSize: 10 },
});
