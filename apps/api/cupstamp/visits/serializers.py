from datetime import date, datetime, timedelta, timezone

from rest_framework import serializers

from cupstamp.accounts.serializers import ProfileSummarySerializer
from cupstamp.cafes.serializers import CafeSerializer
from cupstamp.core.fields import OptionalTextField
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.visits.models import Visibility
from cupstamp.visits.models.visits import MAX_DRINK_LENGTH, MAX_NOTE_LENGTH, MAX_SCORE, MIN_SCORE
from cupstamp.visits.photos.serializers import PhotoSerializer

# No phone with a correct clock shows a later date than this zone does.
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))
MIN_VISIT_YEAR = 1900


class VisitFieldsSerializer(CamelCaseSerializer):
    visited_on = serializers.DateField()
    drink = OptionalTextField(max_length=MAX_DRINK_LENGTH)
    cup_score = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)
    room_score = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)
    would_go_back = serializers.BooleanField()
    note = OptionalTextField(max_length=MAX_NOTE_LENGTH)
    visibility = serializers.ChoiceField(Visibility.choices)

    def validate_visited_on(self, visited_on: date) -> date:
        if visited_on > datetime.now(EASTERNMOST_TIME_ZONE).date():
            raise serializers.ValidationError("A visit can’t be in the future.")
        if visited_on.year < MIN_VISIT_YEAR:
            raise serializers.ValidationError(f"A visit can’t be before {MIN_VISIT_YEAR}.")
        return visited_on


class NewVisitSerializer(VisitFieldsSerializer):
    id = serializers.UUIDField(source="visit_id")
    cafe_id = serializers.UUIDField()
    drink = OptionalTextField(max_length=MAX_DRINK_LENGTH, required=False)
    note = OptionalTextField(max_length=MAX_NOTE_LENGTH, required=False)


class StoredVisitSerializer(VisitFieldsSerializer):
    id = serializers.UUIDField()
    cafe_id = serializers.UUIDField()
    hidden = serializers.BooleanField()
    photos = PhotoSerializer(many=True, source="photo_rows")


class OwnVisitSerializer(StoredVisitSerializer):
    created_at = serializers.DateTimeField()


class VisitSerializer(StoredVisitSerializer):
    cafe = CafeSerializer()
    profile = ProfileSummarySerializer()
