import type { MultiPolygon, Polygon, Position } from 'geojson';
import * as Leaflet from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

import type { Theme } from '@/theme';

import helsinki from './helsinki.json';

/** From this zoom on, the coarse country outlines would put coastal cafés in the sea. */
const MIN_CITY_ZOOM = 9;
const ROAD_WIDTHS_METERS = { paths: 1.6, streets: 10, mainRoads: 17 };
const HELSINKI_METERS_PER_PIXEL_AT_ZOOM_0 = 77_900;
const ANTARCTICA_ID = '010';

const AREA_STYLE: Leaflet.PathOptions = { fillOpacity: 1, fillRule: 'nonzero', stroke: false };
const EDGE_STYLE: Leaflet.PathOptions = { className: 'preview-map-edge', fill: false, weight: 44 };

type MapColors = Theme['mapColors'];
type CityLayerName = 'water' | 'parks' | keyof typeof ROAD_WIDTHS_METERS;

// TypeScript widens the tuples and literals of imported JSON to arrays and strings.
const city = helsinki.layers as unknown as Record<CityLayerName, Leaflet.LatLngTuple[][]>;
const world = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
const cityBounds = Leaflet.latLngBounds(city.streets.flat());

/** Draws the countries when zoomed out and Helsinki when zoomed in. Returns the clean-up. */
export function addBackdrop(map: Leaflet.Map, colors: MapColors): () => void {
  let layer: Leaflet.Layer | undefined;
  const drawBackdrop = () => {
    const zoom = map.getZoom();
    const isCityZoom = zoom >= MIN_CITY_ZOOM;
    map.getContainer().style.background = isCityZoom ? colors.land : colors.water;
    layer?.remove();
    layer = (isCityZoom ? createCityLayer(colors, zoom) : createWorldLayer(colors)).addTo(map);
  };

  drawBackdrop();
  map.on('zoomend', drawBackdrop);
  return () => {
    map.off('zoomend', drawBackdrop);
    layer?.remove();
  };
}

function createCityLayer(colors: MapColors, zoom: number): Leaflet.Layer {
  const metersPerPixel = HELSINKI_METERS_PER_PIXEL_AT_ZOOM_0 / 2 ** zoom;
  const createAreas = (name: CityLayerName, fillColor: string) =>
    Leaflet.polygon(
      city[name].map((ring) => [ring]),
      { ...AREA_STYLE, fillColor },
    );
  const createRoads = (name: keyof typeof ROAD_WIDTHS_METERS) =>
    Leaflet.polyline(city[name], {
      color: colors.road,
      weight: ROAD_WIDTHS_METERS[name] / metersPerPixel,
    });

  return Leaflet.layerGroup([
    Leaflet.gridLayer({ className: 'preview-map-grid' }),
    Leaflet.rectangle(cityBounds, { ...AREA_STYLE, fillColor: colors.land }),
    createAreas('parks', colors.park),
    createAreas('water', colors.water),
    createRoads('paths'),
    createRoads('streets'),
    createRoads('mainRoads'),
    Leaflet.rectangle(cityBounds, { ...EDGE_STYLE, color: colors.land }),
  ]);
}

function createWorldLayer(colors: MapColors): Leaflet.Layer {
  const polygons = feature(world, world.objects.countries).features.flatMap((country) => {
    if (country.id === ANTARCTICA_ID) return [];
    const geometry = country.geometry as Polygon | MultiPolygon;
    return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  });
  return Leaflet.polygon(
    polygons.map((rings) => rings.map(unwrapRing)),
    {
      color: colors.border,
      weight: 0.6,
      fillColor: colors.land,
      fillOpacity: 1,
    },
  );
}

/** Keeps a ring that crosses the antimeridian continuous, so that it draws no line across the map. */
function unwrapRing(ring: Position[]): Leaflet.LatLngTuple[] {
  const isCrossing = [-179, 179].every((edge) => ring.some(([lng = 0]) => lng / edge > 1));
  return ring.map(([lng = 0, lat = 0]) => [lat, isCrossing && lng < 0 ? lng + 360 : lng]);
}
