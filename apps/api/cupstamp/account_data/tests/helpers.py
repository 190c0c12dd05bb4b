import io
import json
from zipfile import ZipFile

from django.core.files.uploadedfile import SimpleUploadedFile

from cupstamp.cafes.geometry import convert_to_degrees
from cupstamp.cafes.tests.factories import CafeFactory

LAT, LNG = 60.17, 24.94


def create_cafe(name, meters_north=0, **fields):
    return CafeFactory(name=name, lat=LAT + convert_to_degrees(meters_north), lng=LNG, **fields)


def build_csv(*names, note=""):
    lines = [f"{name},{LAT},{LNG},{note}" for name in names]
    return "\n".join(["name,latitude,longitude,note", *lines])


def build_geojson(properties, coordinates=(LNG, LAT)):
    geometry = {"type": "Point", "coordinates": coordinates}
    feature = {"type": "Feature", "geometry": geometry, "properties": properties}
    return json.dumps({"type": "FeatureCollection", "features": [feature]})


def upload_file(client, content):
    content = content.encode() if isinstance(content, str) else content
    file = SimpleUploadedFile("places.csv", content)
    return client.post("/imports", {"file": file}, format="multipart")


def start_import(client, content, cities=()):
    """Upload `content`, choose `cities` and return the review."""
    path = f"/imports/{upload_file(client, content).json()['id']}"
    if cities:
        client.put(f"{path}/cities", {"cityIds": [city.id for city in cities]})
    return client.get(path).json()


def confirm_choices(client, review, cafe_ids_by_row_number):
    choices = [
        {"rowNumber": row_number, "cafeId": cafe_id}
        for row_number, cafe_id in cafe_ids_by_row_number.items()
    ]
    return client.post(f"/imports/{review['id']}/confirm", {"choices": choices})


def import_file(client, content):
    """Import every matched and new row of `content`, and return the finished import."""
    review = start_import(client, content)
    rows = [row for row in review["rows"] if row["outcome"] in {"matched", "new"}]
    confirm_choices(
        client, review, {row["number"]: row["cafe"] and row["cafe"]["id"] for row in rows}
    )
    return client.get(f"/imports/{review['id']}").json()


def download_export(client):
    response = client.get(f"/exports/{client.post('/exports').json()['id']}/archive")
    return ZipFile(io.BytesIO(response.getvalue()))


def list_saved_cafes(profile):
    return sorted(profile.saved_cafes.values_list("cafe__name", "state", "note"))


def list_stored_files(media_root):
    return [path for path in media_root.rglob("*") if path.is_file()]
