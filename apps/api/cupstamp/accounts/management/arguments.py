from django.core.management.base import CommandError

from cupstamp.accounts.email_addresses import normalize_email
from cupstamp.accounts.models import Profile


def get_profile_by_email(email: str) -> Profile:
    """Resolve a command's `email` argument."""
    try:
        return Profile.objects.get(auth_user__email=normalize_email(email))
    except Profile.DoesNotExist as error:
        raise CommandError(f"No account has the address {email}.") from error
