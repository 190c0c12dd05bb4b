from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from dev.dataset.cafes import build_cafes
from dev.dataset.cities import build_cities

# Each date is that of the latest edit in the source.
CAFE_SOURCES = (
    ("astana", "astana", date(2017, 12, 4)),
    ("berlin", "osm_bbox.osm.xml", date(2018, 7, 11)),
    ("helsinki", "Helsinki.osm.pbf", date(2019, 4, 21)),
    ("monaco", "monaco.pbf", date(2023, 11, 21)),
    ("montevideo", "montevideo", date(2017, 12, 4)),
    ("neubrandenburg", "neubrandenburg.osm.bz2", date(2016, 2, 10)),
)


class Command(BaseCommand):
    help = "Rebuilds cupstamp/cafes/data. Needs the packages babel and mapbox-vector-tile."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "source_directory", type=Path, help="the output of dev/dataset/download-sources.sh"
        )

    def handle(self, *args: Any, source_directory: Path, **options: Any) -> None:
        for city_slug, source_name, snapshot_date in CAFE_SOURCES:
            cafe_count = build_cafes(city_slug, source_directory / source_name, snapshot_date)
            self.stdout.write(f"{city_slug}: {cafe_count} cafés")
        self.stdout.write(f"{build_cities(source_directory)} cities")
