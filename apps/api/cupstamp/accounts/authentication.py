from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from cupstamp.accounts.models import Profile, Session
from cupstamp.accounts.sessions import get_session_by_access_token


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Profile, Session] | None:
        scheme, _, access_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = get_session_by_access_token(access_token)
        return session.profile, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


# drf-spectacular registers the extension in an `__init_subclass__` that has no annotations.
class BearerScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_request_session(request: Request) -> Session:
    if not isinstance(request.auth, Session):
        raise NotAuthenticated
    return request.auth


def get_request_profile(request: Request) -> Profile:
    """Return the signed-in profile, which authentication has already loaded."""
    return get_request_session(request).profile
