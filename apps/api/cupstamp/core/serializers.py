from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from cupstamp.core.errors import LengthRequiredError


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    # No docstring: drf-spectacular would copy it to every schema that has none of its own.

    def get_fields(self) -> dict[str, Any]:
        """Key the fields in camelCase. Sources, hooks and validated data stay in snake_case."""
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            fields[json_name] = field
            if json_name == name:
                continue
            field.source = field.source or name
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            if validate_field := getattr(self, f"validate_{name}", None):
                setattr(self, f"validate_{json_name}", validate_field)
        return fields


class ApiErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField(help_text="Stable identifier of the kind of error.")
    message = serializers.CharField(help_text="Text that can be shown to the member.")
    # The metaclass moves declared fields off the class, so `Serializer.fields` is not shadowed.
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()),
        help_text="Messages for each invalid field.",
    )


def parse_body(
    serializer_class: type[CamelCaseSerializer], request: Request, *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated body with snake_case keys, or raise `ValidationError`."""
    # DRF reads a chunked body as empty, so a PATCH would succeed and change nothing.
    if "HTTP_TRANSFER_ENCODING" in request.META:
        raise LengthRequiredError
    return _validate_data(serializer_class(data=request.data, partial=partial))


def parse_query(serializer_class: type[CamelCaseSerializer], request: Request) -> dict[str, Any]:
    """Return the validated query parameters with snake_case keys, or raise `ValidationError`."""
    return _validate_data(serializer_class(data=request.query_params))


def _validate_data(serializer: CamelCaseSerializer) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
