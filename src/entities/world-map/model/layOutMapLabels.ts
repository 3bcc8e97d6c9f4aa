import {RADIANS_PER_DEGREE, type GeoPoint} from '@/shared/lib/geography';
import {
  doRectsOverlap,
  expandRect,
  isRectWithin,
  type Point,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';
import {estimateTextWidth, truncateToWidth} from '@/shared/lib/textMetrics';

import type {DistanceRing} from './createDistanceRings';
import {
  getScreenPoint,
  getWorldSize,
  projectPoint,
  type Camera,
} from './projection';
import type {Country} from './Tileset';
import type {Town} from './towns';

/** `padding` is the clear space, in dp, that a label keeps from other labels. */
export const LABEL_METRICS = {
  marker: {fontSize: 13, padding: 2},
  ring: {fontSize: 11, padding: 2},
  country: {fontSize: 10.5, padding: 3},
  city: {fontSize: 14, padding: 10},
  town: {fontSize: 12, padding: 18},
};

type LabelKind = keyof typeof LABEL_METRICS;

export interface MapLabel {
  kind: LabelKind;
  text: string;
  rect: Rect;
  /** Where to mark the labelled place, when the text is beside it. */
  dot?: Point;
}

/** Something drawn over the map, which labels must avoid. */
export interface MarkerFootprint extends GeoPoint {
  /** The covered area, in dp from the marker's position. */
  rect: Rect;
  title?: string;
}

interface LabelSources {
  camera: Camera;
  size: Size;
  markers: MarkerFootprint[];
  rings: DistanceRing[];
  countries: Country[];
  towns: Town[];
}

const CITY_POPULATION = 500_000;
/** Major cities outrank countries. The threshold falls with the area in view. */
const MAJOR_CITY_POPULATION_AT_ZOOM_0 = 160_000_000;
const MAX_COUNTRY_ZOOM = 6.5;
const MIN_TOWN_ZOOM = 2.5;
/** Beyond this zoom a town is an area, so its name is centered without a dot. */
const MAX_TOWN_DOT_ZOOM = 9.5;
const MAX_TOWN_CANDIDATES = 250;
/** A country is named once it is about twice this wide, in dp. */
const MIN_COUNTRY_RADIUS = 8;
const MIN_MARKER_TITLE_ZOOM = 9;
const MAX_MARKER_TITLE_WIDTH = 120;
const LABEL_GAP = 4;

/** `alignment` is the fraction of the label that lies left of and above `anchor`. */
function createLabel(
  kind: LabelKind,
  text: string,
  anchor: Point,
  alignment: Point = {x: 0.5, y: 0.5},
): MapLabel {
  const {fontSize} = LABEL_METRICS[kind];
  const w = estimateTextWidth(text, fontSize);
  const h = fontSize * 1.2;
  return {
    kind,
    text,
    rect: {x: anchor.x - w * alignment.x, y: anchor.y - h * alignment.y, w, h},
  };
}

function createTitleOptions(title: string, {x, y, w, h}: Rect): MapLabel[] {
  const text = truncateToWidth(
    title,
    LABEL_METRICS.marker.fontSize,
    MAX_MARKER_TITLE_WIDTH,
  );
  const middleY = y + h * 0.4;
  return [
    createLabel('marker', text, {x: x + w / 2, y: y + h + 1}, {x: 0.5, y: 0}),
    createLabel('marker', text, {x: x + w + 1, y: middleY}, {x: 0, y: 0.5}),
    createLabel('marker', text, {x: x - 1, y: middleY}, {x: 1, y: 0.5}),
  ];
}

function createRingOptions({center, radius, label}: DistanceRing): MapLabel[] {
  return [-radius, radius].map(offset =>
    createLabel('ring', label, {x: center.x, y: center.y + offset}),
  );
}

function shiftLabel(label: MapLabel, offsetY: number): MapLabel {
  return {...label, rect: {...label.rect, y: label.rect.y + offsetY}};
}

function createTownOptions(
  town: Town,
  {camera, size}: LabelSources,
): MapLabel[] {
  const kind = town.population >= CITY_POPULATION ? 'city' : 'town';
  const center = getScreenPoint(town, camera, size);
  const label = createLabel(kind, town.name, center);
  const step = label.rect.h / 2 + LABEL_GAP;
  const options =
    camera.zoom > MAX_TOWN_DOT_ZOOM
      ? [label, shiftLabel(label, step)]
      : [-step, step].map(offset => ({
          ...shiftLabel(label, offset),
          dot: center,
        }));
  // Pins gather on cities, so a city's name may move further to clear them.
  return kind === 'city'
    ? [...options, shiftLabel(label, 1.5 * step), shiftLabel(label, 2 * step)]
    : options;
}

function createCountryOptions(
  country: Country,
  {camera, size}: LabelSources,
): MapLabel[] {
  const screenRadius =
    ((country.radius / 360) * getWorldSize(camera.zoom)) /
    Math.cos(country.lat * RADIANS_PER_DEGREE);
  if (camera.zoom > MAX_COUNTRY_ZOOM || screenRadius < MIN_COUNTRY_RADIUS) {
    return [];
  }
  const label = createLabel(
    'country',
    country.name.toUpperCase(),
    getScreenPoint(projectPoint(country), camera, size),
  );
  return [0, 0.7, -0.7].map(fraction =>
    shiftLabel(label, fraction * screenRadius),
  );
}

/** Returns the possible placements of each label, most important label first. */
function createCandidates(
  sources: LabelSources,
  markerRects: Rect[],
): MapLabel[][] {
  const {camera, markers, rings, countries} = sources;
  const towns = sources.towns.slice(
    0,
    camera.zoom < MIN_TOWN_ZOOM ? 0 : MAX_TOWN_CANDIDATES,
  );
  const townOptions = towns.map(town => createTownOptions(town, sources));
  const majorCityCount = towns.filter(
    town =>
      town.population >= MAJOR_CITY_POPULATION_AT_ZOOM_0 / 4 ** camera.zoom,
  ).length;

  return [
    ...markers.map(({title}, index) =>
      title && camera.zoom >= MIN_MARKER_TITLE_ZOOM
        ? createTitleOptions(title, markerRects[index])
        : [],
    ),
    ...rings.map(createRingOptions),
    ...townOptions.slice(0, majorCityCount),
    ...countries.map(country => createCountryOptions(country, sources)),
    ...townOptions.slice(majorCityCount),
  ];
}

/** Places labels greedily, dropping those that would touch a marker or a label. */
export function layOutMapLabels(sources: LabelSources): MapLabel[] {
  const {camera, size, markers} = sources;
  const markerRects = markers.map(({rect, ...position}) => {
    const {x, y} = getScreenPoint(projectPoint(position), camera, size);
    return {...rect, x: x + rect.x, y: y + rect.y};
  });
  const labels: MapLabel[] = [];

  function hasRoom({kind, rect}: MapLabel): boolean {
    const {padding} = LABEL_METRICS[kind];
    const paddedRect = expandRect(rect, {x: padding, y: padding});
    return (
      isRectWithin(rect, size) &&
      !markerRects.some(markerRect => doRectsOverlap(rect, markerRect)) &&
      !labels.some(label => doRectsOverlap(paddedRect, label.rect))
    );
  }

  for (const options of createCandidates(sources, markerRects)) {
    const label = options.find(hasRoom);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
