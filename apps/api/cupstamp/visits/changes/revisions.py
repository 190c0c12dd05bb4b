from cupstamp.accounts.models import Profile
from cupstamp.realtime.events import publish_event


def advance_revision(locked_profile: Profile, count: int = 1) -> int:
    """Reserve `count` revisions, return the last, and tell the member's devices to sync."""
    locked_profile.revision += count
    locked_profile.save(update_fields=["revision"])
    publish_event(locked_profile.id, "changes")
    return locked_profile.revision
