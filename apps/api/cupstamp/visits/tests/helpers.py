from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_visit_body(cafe, **fields):
    return {
        "id": str(uuid4()),
        "cafeId": str(cafe.id),
        "visitedOn": "2026-05-01",
        "cupScore": 4,
        "roomScore": 3,
        "wouldGoBack": True,
        "visibility": "public",
        **fields,
    }


def post_visit(client, cafe, **fields):
    return client.post("/visits", build_visit_body(cafe, **fields))


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (80, 60), "saddlebrown")).save(output, image_format, **options)
    return output.getvalue()


def post_photo(client, visit, content=None, photo_id=None):
    file = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content)
    body = {"id": str(photo_id or uuid4()), "file": file}
    return client.post(f"/visits/{visit.id}/photos", body, format="multipart")
