from uuid import UUID

from django.db import transaction

from cupstamp.account_data.exports.services import EXPORT_LIMIT, delete_export
from cupstamp.account_data.imports.services import MATCH_LIMIT
from cupstamp.accounts.models import Profile
from cupstamp.accounts.services import revoke_all_sessions
from cupstamp.accounts.sign_in import delete_sign_in_records
from cupstamp.accounts.throttles import UPLOAD_LIMIT, WRITE_LIMIT
from cupstamp.core.rate_limits import reset_rate_limit
from cupstamp.realtime.events import broadcast_event
from cupstamp.social.selectors import get_followee_ids, get_follower_ids
from cupstamp.visits.services import delete_own_data

PROFILE_RATE_LIMITS = (WRITE_LIMIT, UPLOAD_LIMIT, MATCH_LIMIT, EXPORT_LIMIT)


@transaction.atomic
def delete_account(profile_id: UUID) -> None:
    """Delete the member's rows, and their files on commit. A missing profile is no error."""
    # FOR UPDATE also blocks the commit of new rows that refer to the profile, so none is missed.
    profile = Profile.objects.select_for_update().filter(id=profile_id).first()
    if profile is None:
        return
    related_profile_ids = {*get_follower_ids(profile_id), *get_followee_ids(profile_id)}

    delete_own_data(profile_id)
    delete_export(profile_id)
    revoke_all_sessions(profile_id)
    delete_sign_in_records(profile.auth_user.email)
    for limit in PROFILE_RATE_LIMITS:
        reset_rate_limit(limit, profile_id)
    profile.auth_user.delete()
    broadcast_event(related_profile_ids, "people")
