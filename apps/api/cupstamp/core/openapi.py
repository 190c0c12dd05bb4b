from typing import Any

from drf_spectacular.openapi import AutoSchema

from cupstamp.core.serializers import ApiErrorSerializer

ERROR_DESCRIPTIONS = {
    "4XX": "The request was refused; `code` says why.",
    "5XX": "The server failed. A 503 is temporary.",
}


class ApiSchema(AutoSchema):
    def get_operation_id(self) -> str:
        """Join the method and the view's name: GET on `VisitView` is `getVisit`."""
        return self.method.lower() + type(self.view).__name__.removesuffix("View")

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        """Add the error responses that all operations share."""
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        error_schema = self.resolve_serializer(ApiErrorSerializer, "response").ref
        for status_range, description in ERROR_DESCRIPTIONS.items():
            operation["responses"][status_range] = {
                "content": {"application/json": {"schema": error_schema}},
                "description": description,
            }
        return operation
