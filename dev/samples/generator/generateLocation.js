import { ISLAND_OUTLINE } from '@kakou/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { TOWNS } from '../vocabulary/towns.js';
import { pickDecimal, pickItem } from './random.js';

const MAX_OFFSET_DEGREES = 0.008;
const ISLAND_POLYGON = { type: 'Polygon', coordinates: [ISLAND_OUTLINE] };

export function isOnLand({ lat, lng }) {
  return booleanPointInPolygon([lng, lat], ISLAND_POLYGON);
}

function offsetCoordinate(degrees) {
  return pickDecimal(degrees - MAX_OFFSET_DEGREES, degrees + MAX_OFFSET_DEGREES, 4);
}

/** Returns `{ townName, region, lat, lng }` for a point on land near a town with `terrain`. */
export function generateLocation(terrain) {
  const town = pickItem(TOWNS.filter(({ terrains }) => terrains.includes(terrain)));
  let point;
  do {
    point = { lat: offsetCoordinate(town.lat), lng: offsetCoordinate(town.lng) };
  } while (!isOnLand(point));
  return { townName: town.name, region: town.region, ...point };
}
