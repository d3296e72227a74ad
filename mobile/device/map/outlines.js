// The outlines are drawn from Natural Earth's states and provinces, which are in the public domain.
// Each ring is its corners as "lng,lat lng,lat…". The two regions that are shared have no emirate.
import drawn from './emirates.json';
import { MAP_HEIGHT, WHOLE_COUNTRY } from './places';

// How much shorter a degree of longitude is here than one of latitude.
const NARROWING = Math.cos((WHOLE_COUNTRY.lat * Math.PI) / 180);

function placeOf(corner) {
  const [lng, lat] = corner.split(',').map(Number);
  return { lat, lng };
}

const REGIONS = drawn.map(({ emirate, rings }) => ({
  emirate,
  rings: rings.map((ring) => ring.split(' ').map(placeOf)),
}));

/** Between places and {x, y} from the middle of a map that shows `view`: {lat, lng, span}. */
export function projection(view) {
  const scale = MAP_HEIGHT / view.span;
  return {
    toPoint: ({ lat, lng }) => ({
      x: (lng - view.lng) * scale * NARROWING,
      y: (view.lat - lat) * scale,
    }),
    toPlace: ({ x, y }) => ({ lat: view.lat - y / scale, lng: view.lng + x / scale / NARROWING }),
  };
}

/** Each region as an SVG path. */
export function outlines(view) {
  const { toPoint } = projection(view);
  const corner = (place) => {
    const { x, y } = toPoint(place);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return REGIONS.map(({ emirate, rings }) => ({
    emirate,
    path: rings.map((ring) => `M${ring.map(corner).join('L')}Z`).join(''),
  }));
}

/** A line due east from a place inside crosses the border an odd number of times. */
function contains({ rings }, { lat, lng }) {
  const crosses = (from, index, ring) => {
    const to = ring.at(index - 1);
    if (from.lat > lat === to.lat > lat) return false;
    return lng < from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat);
  };
  return rings.flatMap((ring) => ring.filter(crosses)).length % 2 === 1;
}

/** Null in the sea and abroad. */
export const emirateAt = (place) =>
  REGIONS.find((region) => contains(region, place))?.emirate ?? null;

// About 3 km. The outlines are coarse, and leave out reclaimed land.
const MARGINS = [0, -0.03, 0.03];

export const isNearEmirate = ({ lat, lng }, emirate) =>
  MARGINS.some((north) =>
    MARGINS.some((east) => emirateAt({ lat: lat + north, lng: lng + east }) === emirate),
  );
