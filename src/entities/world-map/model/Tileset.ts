import type {GeoPoint} from '@/shared/lib/geography';
import type {Size} from '@/shared/lib/geometry';

import {getVisibleCorners, type Camera} from './projection';

export const AREA_LAYERS = ['land', 'lakes'] as const;
export const LINE_LAYERS = [
  'rivers',
  'stateBorders',
  'countryBorders',
] as const;

export type LayerName = (typeof AREA_LAYERS | typeof LINE_LAYERS)[number];

/** Each layer holds space-separated encoded polylines of integer x, y pairs. */
export interface Tile extends Partial<Record<LayerName, string>> {
  /** One name a line, most populous first. */
  townNames?: string;
  /** One encoded polyline of latitude, longitude pairs, to 3 decimal places. */
  townPositions?: string;
  /** Space-separated, in thousands. */
  townPopulations?: string;
}

export interface TileLevel {
  zoom: number;
  /** The side of a tile, in the units of its coordinates. */
  extent: number;
  /** Keyed by "column/row". Open sea has no tile. */
  tiles: Record<string, Tile | undefined>;
}

export interface Country extends GeoPoint {
  name: string;
  /** The radius, in degrees, of the largest circle that fits in the country. */
  radius: number;
}

/** The output of `npm run generate:tiles`. */
export interface Tileset {
  countries: Country[];
  levels: TileLevel[];
}

/** A level is used from this far above its own zoom, where its detail shows. */
const LEVEL_ZOOM_OFFSET = 0.5;

/** The dynamic import keeps the tiles from being evaluated at launch. */
export async function loadTileset(): Promise<Tileset> {
  return (await import('./tiles.generated.json')).default;
}

/** Returns the levels in use at `zoom`, coarsest first. */
export function getActiveLevels({levels}: Tileset, zoom: number): TileLevel[] {
  return levels.filter(
    level => level.zoom <= Math.max(0, zoom - LEVEL_ZOOM_OFFSET),
  );
}

/** `column` is not wrapped, so it also places the tile in a copy of the world. */
export function getVisibleTiles(
  level: TileLevel,
  camera: Camera,
  size: Size,
): {tile: Tile; column: number; row: number}[] {
  const tileCount = 2 ** level.zoom;
  const [first, last] = getVisibleCorners(camera, size).map(({x, y}) => ({
    column: Math.floor(x * tileCount),
    row: Math.floor(y * tileCount),
  }));
  const visibleTiles = [];
  for (let column = first.column; column <= last.column; column++) {
    const wrappedColumn = column - Math.floor(column / tileCount) * tileCount;
    for (let row = first.row; row <= last.row; row++) {
      const tile = level.tiles[`${wrappedColumn}/${row}`];
      if (tile) {
        visibleTiles.push({tile, column, row});
      }
    }
  }
  return visibleTiles;
}
