from rest_framework import serializers

from cupstamp.core.fields import OptionalTextField
from cupstamp.core.serializers import CamelCaseSerializer
from cupstamp.visits.models import SaveState
from cupstamp.visits.models.saved_cafes import MAX_CAFE_NOTE_LENGTH


class SaveStateSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(SaveState.choices)


class PrivateNoteSerializer(CamelCaseSerializer):
    note = OptionalTextField(max_length=MAX_CAFE_NOTE_LENGTH)


class SavedCafeSerializer(SaveStateSerializer, PrivateNoteSerializer):
    cafe_id = serializers.UUIDField()
    updated_at = serializers.DateTimeField()
