from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from cupstamp.account_data.deletion.services import delete_account
from cupstamp.accounts.management.arguments import get_profile_by_email


class Command(BaseCommand):
    help = "Deletes the account with this e-mail address, with all its records and files."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        email = options["email"]
        profile = get_profile_by_email(email)
        delete_account(profile.id)
        self.stdout.write(f"The account of {email} is deleted.")
