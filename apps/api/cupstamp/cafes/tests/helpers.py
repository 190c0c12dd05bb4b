"""Builders for small OpenStreetMap files."""

import json


def build_node(node_id=1, lat=60.17, lng=24.94, **tags):
    """Return an Overpass café node. `__` in a tag's key is a colon, and None removes the tag."""
    all_tags = {"amenity": "cafe", "name": f"Café {node_id}", **tags}
    return {
        "type": "node",
        "id": node_id,
        "lat": lat,
        "lon": lng,
        "tags": {
            key.replace("__", ":"): value for key, value in all_tags.items() if value is not None
        },
    }


def write_json(path, document):
    path.write_text(json.dumps(document), encoding="utf-8")
    return path
