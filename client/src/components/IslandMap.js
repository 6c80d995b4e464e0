import { ISLAND_OUTLINE } from '@kakou/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polygon } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { ThemedText } from './ThemedText';

const BOUNDS = { west: -159.84, east: -159.24, north: 22.28, south: 21.82 };
// At 22° north a degree of longitude is 0.927 of a degree of latitude, which gives this size.
const WIDTH = 400;
const HEIGHT = 331;
export const ISLAND_ASPECT_RATIO = WIDTH / HEIGHT;
const MARKER_BOX_SIZE = 160;

function projectPoint({ lat, lng }) {
  return {
    x: ((lng - BOUNDS.west) / (BOUNDS.east - BOUNDS.west)) * WIDTH,
    y: ((BOUNDS.north - lat) / (BOUNDS.north - BOUNDS.south)) * HEIGHT,
  };
}

const SUMMIT = projectPoint({ lat: 22.07, lng: -159.5 });

/** Returns the coastline's points, shrunk toward the summit by `scale`. */
function scaleCoastline(scale) {
  return ISLAND_OUTLINE.map(([lng, lat]) => projectPoint({ lat, lng }))
    .map(({ x, y }) => [SUMMIT.x + (x - SUMMIT.x) * scale, SUMMIT.y + (y - SUMMIT.y) * scale])
    .join(' ');
}

const COASTLINE = scaleCoastline(1);
// The terraces, the peaks and the waves are decoration, not survey data.
const TERRACES = [0.8, 0.58, 0.36].map(scaleCoastline);
const PEAKS = `M${SUMMIT.x - 30} ${SUMMIT.y + 14} l13 -20 l7 9 l11 -21 l13 22 l5 -6 l11 16 z`;
const WAVES = ['30 48', '64 70', '352 30', '356 272', '30 268', '96 300']
  .map((origin) => `M${origin} q5 -5 10 0 t10 0`)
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
        <Polygon
          points={COASTLINE}
          stroke={colors.seaShallow}
          strokeWidth={30}
          strokeLinejoin="round"
        />
        <Polygon
          points={COASTLINE}
          fill={colors.land}
          stroke={colors.shore}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        {TERRACES.map((points, terraceIndex) => (
          <Polygon key={terraceIndex} points={points} fill={colors.landHigh} opacity={0.4} />
        ))}
        <Path d={PEAKS} fill={colors.shore} opacity={0.85} />
        <Path
          d={WAVES}
          fill="none"
          stroke={colors.onHeader}
          opacity={0.6}
          strokeWidth={2}
          strokeLinecap="round"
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

const styles = StyleSheet.create({
  map: { aspectRatio: ISLAND_ASPECT_RATIO },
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
