from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from cupstamp.account_data.deletion.services import delete_account
from cupstamp.accounts.models import Profile


class Command(BaseCommand):
    help = "Deletes the account with this e-mail address, with all its records and files."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        email = options["email"].strip().lower()
        profile = Profile.objects.filter(auth_user__email=email).first()
        if profile is None:
            raise CommandError(f"No account has the address {email}.")
        delete_account(profile.id)
        self.stdout.write(f"The account of {email} is deleted.")
