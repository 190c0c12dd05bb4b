from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from cupstamp.accounts.management.arguments import get_profile_by_email
from cupstamp.accounts.services import update_profile


class Command(BaseCommand):
    help = "Makes the member with this e-mail address a moderator."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the moderator flag.")

    def handle(self, *args: Any, **options: Any) -> None:
        email = options["email"]
        profile = get_profile_by_email(email)
        update_profile(profile.id, is_moderator=not options["revoke"])
        self.stdout.write(f"{email} is {'no longer' if options['revoke'] else 'now'} a moderator.")
