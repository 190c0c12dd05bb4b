"""The text files of an export, each built from the result of `collect_records`."""

import csv
import io
import json
import re
from typing import Any

FORMAT_VERSION = 1

CSV_HEADINGS = (
    *("Date", "Café", "Address", "City", "Country", "Latitude", "Longitude"),
    *("Drink", "Cup", "Room", "Would go back", "Note", "Visibility", "Photos"),
)
# Where Excel's list separator is the semicolon, a cell also starts after each semicolon.
FORMULA_START = re.compile(r'(^|;)(?=[\s"]*[-=+@－＝＋＠])')


def get_photo_entry_name(visit: dict[str, Any], photo: dict[str, Any]) -> str:
    return f"photos/{visit['visitedOn']}-{photo['id']}.jpg"


def build_account_json(records: dict[str, Any]) -> bytes:
    return _encode_json({"formatVersion": FORMAT_VERSION, **records})


def build_saved_cafes_geojson(records: dict[str, Any]) -> bytes:
    cafes_by_id = {cafe["id"]: cafe for cafe in records["cafes"]}
    features = [
        _build_feature(saved_cafe, cafes_by_id[saved_cafe["cafeId"]])
        for saved_cafe in records["savedCafes"]
    ]
    return _encode_json(
        {"type": "FeatureCollection", "formatVersion": FORMAT_VERSION, "features": features}
    )


def build_visits_csv(records: dict[str, Any]) -> bytes:
    cafes_by_id = {cafe["id"]: cafe for cafe in records["cafes"]}
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(CSV_HEADINGS)
    for visit in records["visits"]:
        writer.writerow(map(_escape_formula, _list_cells(visit, cafes_by_id[visit["cafeId"]])))
    # Excel reads a CSV file as UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _encode_json(document: dict[str, Any]) -> bytes:
    return json.dumps(document, ensure_ascii=False, indent=2).encode()


def _build_feature(saved_cafe: dict[str, Any], cafe: dict[str, Any]) -> dict[str, Any]:
    cafe_properties = {key: cafe[key] for key in ("name", "address", "city", "countryCode")}
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [cafe["lng"], cafe["lat"]]},
        "properties": {**cafe_properties, **saved_cafe},
    }


def _list_cells(visit: dict[str, Any], cafe: dict[str, Any]) -> list[object]:
    return [
        visit["visitedOn"],
        *(cafe[key] for key in ("name", "address", "city", "countryName", "lat", "lng")),
        *(visit[key] for key in ("drink", "cupScore", "roomScore")),
        "Yes" if visit["wouldGoBack"] else "No",
        visit["note"],
        visit["visibility"],
        " ".join(get_photo_entry_name(visit, photo) for photo in visit["photos"]),
    ]


def _escape_formula(cell: object) -> object:
    return FORMULA_START.sub(r"\1'", cell) if isinstance(cell, str) else cell
