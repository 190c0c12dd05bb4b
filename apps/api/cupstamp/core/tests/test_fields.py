import pytest
from rest_framework import serializers

from cupstamp.core.fields import LatitudeField, OptionalTextField


@pytest.mark.parametrize(
    ("text", "expected"), [("", None), (" ", None), (None, None), (" a ", "a")]
)
def test_optional_text_is_null_when_absent(text, expected):
    assert OptionalTextField().run_validation(text) == expected


@pytest.mark.parametrize("value", ["nan", "inf", 90.1, -90.1])
def test_invalid_latitude_is_rejected(value):
    with pytest.raises(serializers.ValidationError):
        LatitudeField().run_validation(value)
