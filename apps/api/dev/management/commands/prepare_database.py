from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandParser
from django.db import connection, transaction

from cupstamp.accounts.models import Profile
from cupstamp.cafes.models import Cafe
from dev.database import ensure_database


class Command(BaseCommand):
    help = "Creates and migrates the database, and loads the dataset and the demo data once."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")
        parser.add_argument("--no-demo-data", action="store_true", help="Skip seed_demo.")

    def handle(self, *args: Any, **options: Any) -> None:
        ensure_database(connection.get_connection_params(), recreate=options["recreate"])
        call_command("migrate", verbosity=0)
        # Each step is one transaction, so an interrupted one runs again at the next start.
        if not Cafe.objects.exists():
            with transaction.atomic():
                call_command("load_dataset")
        if not options["no_demo_data"] and not Profile.objects.exists():
            with transaction.atomic():
                call_command("seed_demo")
        self.stdout.write(f'The database "{connection.settings_dict["NAME"]}" is ready.')
