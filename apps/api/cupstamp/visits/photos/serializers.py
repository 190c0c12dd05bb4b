from rest_framework import serializers

from cupstamp.core.serializers import CamelCaseSerializer


class PhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    storage_key = serializers.UUIDField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    hidden = serializers.BooleanField()


class PhotoUploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file = serializers.FileField(help_text="A JPEG of at most 10 MB and 50 megapixels.")
