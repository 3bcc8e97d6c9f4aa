import {decode} from '@googlemaps/polyline-codec';
import {
  clipPolygon,
  clipPolyline,
  type BoundingBox,
  type Point as Vertex,
} from 'lineclip';

import type {Size} from '@/shared/lib/geometry';
import {memoizeByReference} from '@/shared/lib/memoizeByReference';

import {getWorldSize, type Camera} from './projection';
import {
  AREA_LAYERS,
  getActiveLevels,
  getVisibleTiles,
  LINE_LAYERS,
  type LayerName,
  type Tile,
  type TileLevel,
  type Tileset,
} from './Tileset';

/** From this zoom, the straight segments of the data are long enough to see. */
const MIN_SMOOTHING_ZOOM = 9;

function decodeLayers(
  tile: Tile,
  refinePath: (vertices: Vertex[]) => Vertex[],
): Record<string, Vertex[][]> {
  return Object.fromEntries(
    [...AREA_LAYERS, ...LINE_LAYERS].map(layer => [
      layer,
      tile[layer]
        ?.split(' ')
        .map(polyline => refinePath(decode(polyline, 0))) ?? [],
    ]),
  );
}

/** One pass of Chaikin's algorithm. Vertices on a tile's edge stay, so tiles meet. */
function cutCorners(vertices: Vertex[], extent: number): Vertex[] {
  return vertices.flatMap(([x, y], index): Vertex[] => {
    const neighbors = [vertices[index - 1], vertices[index + 1]];
    const isFixed =
      !neighbors.every(Boolean) || x % extent === 0 || y % extent === 0;
    return isFixed
      ? [[x, y]]
      : neighbors.map(([neighborX, neighborY]) => [
          (3 * x + neighborX) / 4,
          (3 * y + neighborY) / 4,
        ]);
  });
}

const getLayers = memoizeByReference((tile: Tile) =>
  decodeLayers(tile, vertices => vertices),
);

const getSmoothingDecoder = memoizeByReference(({extent}: TileLevel) =>
  memoizeByReference((tile: Tile) =>
    decodeLayers(tile, vertices =>
      cutCorners(cutCorners(vertices, extent), extent),
    ),
  ),
);

/**
 * Returns SVG path data for each layer, in screen coordinates. Geometry is
 * clipped first, because a close view magnifies a tile up to 2,000 times.
 */
export function createLayerPaths(
  tileset: Tileset,
  camera: Camera,
  size: Size,
): Record<LayerName, string> {
  const [level] = getActiveLevels(tileset, camera.zoom).slice(-1);
  const worldSize = getWorldSize(camera.zoom);
  const tileSize = worldSize / 2 ** level.zoom;
  const scale = tileSize / level.extent;
  const decodeTile =
    camera.zoom < MIN_SMOOTHING_ZOOM ? getLayers : getSmoothingDecoder(level);
  const paths = {
    land: '',
    lakes: '',
    rivers: '',
    stateBorders: '',
    countryBorders: '',
  };

  for (const {tile, column, row} of getVisibleTiles(level, camera, size)) {
    const left = size.width / 2 + column * tileSize - camera.x * worldSize;
    const top = size.height / 2 + row * tileSize - camera.y * worldSize;
    const clipBox: BoundingBox = [
      -left / scale,
      -top / scale,
      (size.width - left) / scale,
      (size.height - top) / scale,
    ];
    const formatVertex = ([x, y]: Vertex): string =>
      `${(left + x * scale).toFixed(1)} ${(top + y * scale).toFixed(1)}`;
    const formatPaths = (vertexLists: Vertex[][]): string =>
      vertexLists
        .filter(vertices => vertices.length > 1)
        .map(vertices => `M${vertices.map(formatVertex).join('L')}`)
        .join('');

    const layers = decodeTile(tile);
    for (const layer of AREA_LAYERS) {
      paths[layer] += formatPaths(
        layers[layer].map(ring => clipPolygon(ring, clipBox)),
      );
    }
    for (const layer of LINE_LAYERS) {
      paths[layer] += formatPaths(
        layers[layer].flatMap(line => clipPolyline(line, clipBox)),
      );
    }
  }
  return paths;
}
