import { withoutDeleted, type Workplace } from './records';

export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_000;

/** A position is not exact enough to tell two wards of one building apart. */
const SAME_PLACE_M = 100;

/**
 * The nearest of the workplaces whose own radius reaches the position. Of several in the same
 * place it is the first, so pass the likeliest first.
 */
export function workplaceAt(position: Position, workplaces: Workplace[]): Workplace | undefined {
  const inReach = withoutDeleted(workplaces).flatMap((workplace) => {
    const { lat, lon, radiusM } = workplace;
    if (lat === null || lon === null) return [];
    const metres = metresBetween(position, { lat, lon });
    return metres <= radiusM ? [{ workplace, lat, lon, metres }] : [];
  });
  const [nearest] = [...inReach].sort((a, b) => a.metres - b.metres);
  return nearest && inReach.find((each) => metresBetween(each, nearest) <= SAME_PLACE_M)?.workplace;
}

/** The haversine formula. */
function metresBetween(a: Position, b: Position): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(chord));
}
