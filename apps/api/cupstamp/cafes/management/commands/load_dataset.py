from typing import Any

from django.core.management.base import BaseCommand

from cupstamp.cafes.dataset import load_cafes, load_cities
from cupstamp.cafes.models import Cafe, City, CityName
from cupstamp.cafes.planner_statistics import analyze_tables


class Command(BaseCommand):
    help = "Loads the bundled cities and cafés. Rows that are already stored stay unchanged."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write("Loading the bundled cities and cafés")
        city_count = load_cities()
        cafe_count = load_cafes()
        analyze_tables(City, CityName, Cafe)
        self.stdout.write(self.style.SUCCESS(f"Created {city_count} cities and {cafe_count} cafés"))
