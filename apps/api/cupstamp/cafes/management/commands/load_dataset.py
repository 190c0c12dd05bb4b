from typing import Any

from django.core.management.base import BaseCommand

from cupstamp.cafes.dataset import load_cafes, load_cities


class Command(BaseCommand):
    help = "Loads the bundled cities and cafés. Rows that are already stored stay unchanged."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write("Loading the bundled cities and cafés")
        city_count = load_cities()
        cafe_count = load_cafes()
        self.stdout.write(self.style.SUCCESS(f"Created {city_count} cities and {cafe_count} cafés"))
