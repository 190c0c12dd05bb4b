"""Sessions and their tokens.

A refresh token stays valid after use, so a lost response signs nobody out. Revocation deletes
the session, which every request looks up.
"""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from cupstamp.accounts.models import Profile, Session
from cupstamp.accounts.sockets import publish_account_change

SESSION_ID_CLAIM = "sid"
PROFILE_ID_CLAIM = "sub"


class SessionExpiredError(AuthenticationFailed):
    default_code = "session_expired"
    default_detail = "Your sign-in has expired. Sign in again."


class AccountDeletedError(SessionExpiredError):
    """Unlike an expired sign-in, this tells a device to delete its copy of the account."""

    default_code = "account_deleted"
    default_detail = "This account has been deleted."


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def create_session(profile: Profile) -> Session:
    return Session.objects.create(profile=profile, expires_at=_compute_expiry())


def issue_tokens(session: Session) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[PROFILE_ID_CLAIM] = str(session.profile_id)
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def get_session_by_access_token(access_token: str) -> Session:
    return _get_session(AccessToken, access_token)


def refresh_session(refresh_token: str) -> TokenPair:
    session = _get_session(RefreshToken, refresh_token)
    Session.objects.filter(id=session.id).update(expires_at=_compute_expiry())
    return issue_tokens(session)


def revoke_session(refresh_token: str) -> None:
    """Sign one device out. A session that is already gone is no error."""
    with suppress(SessionExpiredError):
        session = _get_session(RefreshToken, refresh_token)
        session.delete()
        publish_account_change(session.profile_id)


def _compute_expiry() -> datetime:
    return timezone.now() + settings.SESSION_LIFETIME


def _get_session(token_class: type[Token], encoded_token: str) -> Session:
    try:
        # simplejwt annotates the encoded token as `Token`, but takes a string.
        token = token_class(encoded_token)  # type: ignore[arg-type]
        return Session.objects.select_related("profile").get(
            id=token[SESSION_ID_CLAIM], profile__suspended_at=None
        )
    except TokenError as error:
        raise SessionExpiredError from error
    except Session.DoesNotExist as error:
        if Profile.objects.filter(id=token[PROFILE_ID_CLAIM]).exists():
            raise SessionExpiredError from error
        raise AccountDeletedError from error
