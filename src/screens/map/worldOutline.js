import {geoEquirectangular, geoPath} from 'd3-geo';
import {feature} from 'topojson-client';

// One map unit is one degree, with (0, 0) where the equator meets the prime meridian.
const projection = geoEquirectangular()
  .scale(180 / Math.PI)
  .translate([0, 0])
  .precision(0);
const WORLD_CORNERS = [
  [-170, -75],
  [178, 56],
];
const MIN_SPAN_DEGREES = 45;
const MARGIN_FACTOR = 1.3;

let landPath = null;

/** Returns the land as SVG path data, computed on first use. */
export function getLandPath() {
  if (landPath === null) {
    const topology = require('world-atlas/land-110m.json');
    landPath = geoPath(projection).digits(1)(
      feature(topology, topology.objects.land),
    );
  }
  return landPath;
}

export function projectPosition({latitude, longitude}) {
  return projection([longitude, latitude]);
}

function measureRange(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {center: (minimum + maximum) / 2, span: maximum - minimum};
}

/** Returns the view, in map units, that holds `positions`, or the world if there are none. */
export function fitView(positions, aspectRatio) {
  const points =
    positions.length > 0 ? positions.map(projectPosition) : WORLD_CORNERS;
  const horizontal = measureRange(points.map(([x]) => x));
  const vertical = measureRange(points.map(([, y]) => y));
  const span = Math.max(
    MIN_SPAN_DEGREES,
    horizontal.span,
    vertical.span * aspectRatio,
  );
  const width = positions.length > 0 ? span * MARGIN_FACTOR : span;
  const height = width / aspectRatio;
  return {
    x: horizontal.center - width / 2,
    y: vertical.center - height / 2,
    width,
    height,
  };
}
