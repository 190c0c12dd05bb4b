"""Sessions and their tokens.

A refresh token stays valid after use, so a lost response signs nobody out. Revocation deletes
the session, which every request looks up.
"""

from dataclasses import dataclass

from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from cupstamp.accounts.models import Profile, Session

SESSION_ID_CLAIM = "sid"


class SessionExpiredError(AuthenticationFailed):
    default_code = "session_expired"
    default_detail = "Your sign-in has expired. Sign in again."


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def create_session(profile: Profile) -> Session:
    return Session.objects.create(
        profile=profile, expires_at=timezone.now() + RefreshToken.lifetime
    )


def issue_tokens(session: Session) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def get_session_by_access_token(access_token: str) -> Session:
    return _get_session(AccessToken, access_token)


def get_session_by_refresh_token(refresh_token: str) -> Session:
    return _get_session(RefreshToken, refresh_token)


def _get_session(token_class: type[Token], encoded_token: str) -> Session:
    try:
        # simplejwt annotates the encoded token as `Token`, but takes a string.
        token = token_class(encoded_token)  # type: ignore[arg-type]
        return Session.objects.select_related("profile").get(
            id=token[SESSION_ID_CLAIM], profile__suspended_at=None
        )
    except (TokenError, Session.DoesNotExist) as error:
        raise SessionExpiredError from error
