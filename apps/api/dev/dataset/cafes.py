"""Builds one small Overpass JSON file for each bundled city."""

import gzip
import json
import math
from collections.abc import Iterable
from datetime import date
from pathlib import Path

# Installed only to rebuild the dataset.
import mapbox_vector_tile  # type: ignore[import-not-found]

from cupstamp.cafes.dataset import CAFES_DIRECTORY
from cupstamp.cafes.osm.elements import OsmElement
from cupstamp.cafes.osm.json_reader import read_json_document
from cupstamp.cafes.osm.reader import read_elements
from cupstamp.cafes.osm.tags import CafeRecord, parse_cafe

TILE_EXTENT = 2**20


def build_cafes(city_slug: str, source_path: Path, snapshot_date: date) -> int:
    """Write the cafés of a file or a directory of vector tiles, and return their count."""
    elements: Iterable[OsmElement]
    if source_path.is_dir():
        elements = [row for path in sorted(source_path.glob("*.mvt")) for row in _read_tile(path)]
    else:
        _, elements = read_elements(source_path)
    rows = {
        (element.type, element.id): {
            "type": element.type,
            "id": element.id,
            "center": {"lat": record.lat, "lon": record.lng},
            # Keys that start with @ hold edit metadata, including the mapper's name.
            "tags": {key: value for key, value in element.tags.items() if not key.startswith("@")},
        }
        for element in elements
        if isinstance(record := parse_cafe(element), CafeRecord)
    }
    document = {
        "osm3s": {
            "timestamp_osm_base": f"{snapshot_date}T00:00:00Z",
            "copyright": "© OpenStreetMap contributors, ODbL 1.0",
        },
        "elements": [rows[key] for key in sorted(rows)],
    }
    content = json.dumps(document, ensure_ascii=False).encode()
    (CAFES_DIRECTORY / f"{city_slug}.json.gz").write_bytes(gzip.compress(content, mtime=0))
    return len(rows)


def _read_tile(path: Path) -> list[OsmElement]:
    """Read an OSM QA tile named ZOOM-COLUMN-ROW.mvt."""
    zoom, column, row = map(int, path.stem.split("-"))

    def convert_to_lng_lat(x: float, y: float) -> tuple[float, float]:
        mercator_y = math.pi * (1 - 2 * (row + y / TILE_EXTENT) / 2**zoom)
        lng = (column + x / TILE_EXTENT) / 2**zoom * 360 - 180
        return lng, math.degrees(math.atan(math.sinh(mercator_y)))

    options = {"y_coord_down": True, "transformer": convert_to_lng_lat}
    layer = mapbox_vector_tile.decode(path.read_bytes(), default_options=options)["osm"]
    for feature in layer["features"]:
        properties = feature["properties"]
        properties["@id"] = f"{properties['@type']}/{properties['@id']}"
    _, elements = read_json_document(layer)
    return elements
