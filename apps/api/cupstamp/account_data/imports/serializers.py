from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from cupstamp.account_data.imports.match_rules import Outcome
from cupstamp.account_data.imports.reader import MAX_ROW_COUNT, validate_file_size
from cupstamp.account_data.imports.rows import SkipReason
from cupstamp.account_data.models import ImportStatus
from cupstamp.account_data.serializers import JobSerializer
from cupstamp.cafes.models import City
from cupstamp.cafes.serializers import CafeSerializer, CitySerializer
from cupstamp.core.fields import OptionalTextField
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.visits.models import SaveState

MAX_CITY_COUNT = 20


class ImportUploadSerializer(CamelCaseSerializer):
    file = serializers.FileField(
        error_messages={"empty": "This file is empty."},
        help_text="CSV or GeoJSON in UTF-8, of at most 10 MB and 5,000 rows.",
    )

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        validate_file_size(len(file))
        return file


class ImportCitiesSerializer(CamelCaseSerializer):
    city_ids = serializers.ListField(
        child=serializers.IntegerField(),
        max_length=MAX_CITY_COUNT,
        error_messages={"max_length": "Choose at most {max_length} cities."},
    )

    def validate_city_ids(self, city_ids: list[int]) -> list[int]:
        unique_ids = sorted(set(city_ids))
        if City.objects.filter(id__in=unique_ids).count() != len(unique_ids):
            raise serializers.ValidationError("That city isn’t known.")
        return unique_ids


class ImportChoiceSerializer(CamelCaseSerializer):
    row_number = serializers.IntegerField()
    cafe_id = serializers.UUIDField(
        allow_null=True, help_text="The row's café or a candidate. Null adds a new café."
    )

    def validate_cafe_id(self, cafe_id: UUID | None) -> str | None:
        return None if cafe_id is None else str(cafe_id)


class ImportConfirmationSerializer(CamelCaseSerializer):
    choices = serializers.ListField(
        child=ImportChoiceSerializer(), min_length=1, max_length=MAX_ROW_COUNT
    )


class CreatedImportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()


class ImportRowSerializer(CamelCaseSerializer):
    number = serializers.IntegerField(
        source="source.number", help_text="The spreadsheet row or GeoJSON feature, from 1."
    )
    name = OptionalTextField(source="source.name")
    address = OptionalTextField(source="source.full_address")
    note = OptionalTextField(source="source.note")
    is_note_truncated = serializers.BooleanField(source="source.is_note_truncated")
    state = serializers.ChoiceField(SaveState.choices, source="source.state")
    lat = serializers.FloatField(source="source.lat", allow_null=True)
    lng = serializers.FloatField(source="source.lng", allow_null=True)
    can_be_added = serializers.BooleanField(source="source.can_be_added")
    is_from_export = serializers.BooleanField(
        source="source.is_from_export", help_text="If true, the place is known to be a café."
    )
    outcome = serializers.ChoiceField(Outcome.choices, source="match.outcome")
    skip_reason = serializers.ChoiceField(
        SkipReason.choices, source="match.skip_reason", allow_null=True
    )
    cafe = CafeSerializer(allow_null=True)
    new_cafe_key = serializers.IntegerField(
        allow_null=True, help_text="New or ambiguous rows with the same key add one café."
    )
    candidate_ids = serializers.ListField(
        child=serializers.UUIDField(), source="match.candidate_ids", help_text="Best first."
    )


class ImportSerializer(JobSerializer):
    status = serializers.ChoiceField(ImportStatus.choices)
    saved_count = serializers.IntegerField(help_text="Cafés that were saved or given a note.")
    cities = CitySerializer(many=True)
    rows = ImportRowSerializer(many=True, help_text="Empty unless the status is `ready`.")
    candidates = CafeSerializer(many=True, help_text="The cafés of all rows' `candidateIds`.")
