from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from cupstamp.cafes.models import City
from dev.benchmarks.generator.osm_file import write_osm_file


class Command(BaseCommand):
    help = "Writes an OpenStreetMap file of invented cafés, for timing import_cafes."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, metavar="FILE", help="a new .osm.pbf file")
        parser.add_argument("cafe_count", type=int, metavar="COUNT")
        parser.add_argument("--country", help="a code such as DE (default: the whole world)")

    def handle(
        self, *args: Any, path: Path, cafe_count: int, country: str | None, **options: Any
    ) -> None:
        if cafe_count < 1:
            raise CommandError(f"COUNT is {cafe_count}; expected at least 1.")
        if path.exists():
            raise CommandError(f"{path} already exists.")
        cities = City.objects.filter(is_district=False).order_by("id")
        if country:
            cities = cities.filter(country_code=country.upper())
        if not cities:
            raise CommandError(f"The database has no city in {country or 'any country'}.")
        write_osm_file(path, list(cities), cafe_count)
