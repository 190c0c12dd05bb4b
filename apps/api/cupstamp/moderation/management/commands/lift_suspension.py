from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from cupstamp.accounts.models import Profile
from cupstamp.moderation.services import lift_suspension


class Command(BaseCommand):
    help = "Lets a suspended member sign in again, and makes their content visible."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("handle")

    def handle(self, *args: Any, **options: Any) -> None:
        handle = options["handle"].removeprefix("@").lower()
        profile = Profile.objects.filter(handle=handle, suspended_at__isnull=False).first()
        if profile is None:
            raise CommandError(f"No suspended member has the handle {handle!r}.")
        lift_suspension(profile.id)
        self.stdout.write(f"@{handle} is no longer suspended.")
