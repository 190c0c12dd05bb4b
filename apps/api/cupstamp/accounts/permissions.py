from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from cupstamp.accounts.authentication import get_request_profile


class IsSignedIn(BasePermission):
    def has_permission(self, request: Request, view: object) -> bool:
        return request.auth is not None


class IsOnboardedOrReadOnly(BasePermission):
    """The default: reads need a session, and writes need a handle too."""

    code = "onboarding_required"
    message = "Choose your name and handle first."

    def has_permission(self, request: Request, view: object) -> bool:
        return get_request_profile(request).is_onboarded or request.method in SAFE_METHODS


class IsModerator(BasePermission):
    code = "moderator_required"
    message = "Only moderators can do this."

    def has_permission(self, request: Request, view: object) -> bool:
        return get_request_profile(request).is_moderator
