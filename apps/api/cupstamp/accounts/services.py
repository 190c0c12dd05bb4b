from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from cupstamp.accounts.models import Profile, Session, User
from cupstamp.accounts.sockets import publish_account_change
from cupstamp.core.errors import ConflictError
from cupstamp.core.text import build_search_text


@transaction.atomic
def get_or_create_profile(email: str) -> Profile:
    """Return the profile for the normalized `email`. A new one still has to be onboarded."""
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    profile, _ = Profile.objects.get_or_create(auth_user=user)
    return profile


@transaction.atomic
def update_profile(profile_id: UUID, **changes: Any) -> Profile:
    profile = get_object_or_404(Profile.objects.select_for_update(no_key=True), id=profile_id)
    for field_name, value in changes.items():
        setattr(profile, field_name, value)
    if profile.handle and not profile.display_name:
        raise ValidationError({"display_name": "Enter your name."})
    profile.search_text = build_search_text(profile.display_name or "", profile.handle or "")
    try:
        profile.save(update_fields=[*changes, "search_text"])
    except IntegrityError as error:
        raise ConflictError({"handle": "That handle is taken."}, code="handle_taken") from error
    publish_account_change(profile_id)
    return profile


@transaction.atomic
def suspend_profile(profile_id: UUID) -> None:
    Profile.objects.filter(id=profile_id, suspended_at=None).update(suspended_at=timezone.now())
    revoke_all_sessions(profile_id)


def revoke_all_sessions(profile_id: UUID) -> None:
    """Sign the profile out of every device, and close its sockets on commit."""
    Session.objects.filter(profile_id=profile_id).delete()
    publish_account_change(profile_id)
