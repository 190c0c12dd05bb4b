from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from cupstamp.core.errors import PayloadTooLargeError
from cupstamp.core.serializers import CamelCaseSerializer

MAX_UPLOAD_BYTES = 10_000_000


def validate_upload_size(byte_count: int) -> None:
    if byte_count > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError({"file": "This photo is larger than 10 MB."})


class PhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    storage_key = serializers.UUIDField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    hidden = serializers.BooleanField()


class PhotoUploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file = serializers.FileField(help_text="A JPEG of at most 10 MB and 50 megapixels.")

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        validate_upload_size(len(file))
        return file
