"""Loads the bundled cities and cafés, which dev/dataset builds."""

import csv
import lzma
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

from django.db import transaction

from cupstamp.cafes.geocoding import compute_name_rank
from cupstamp.cafes.models import City, CityName
from cupstamp.cafes.osm.importer import CafeImporter
from cupstamp.cafes.osm.reader import read_extract

DATA_DIRECTORY = Path(__file__).parent / "data"
CITIES_PATH = DATA_DIRECTORY / "cities.csv.xz"
CAFES_DIRECTORY = DATA_DIRECTORY / "cafes"
BATCH_SIZE = 2000


@transaction.atomic
def load_cities(path: Path = CITIES_PATH) -> int:
    """Fill the city table if it is empty, and return the count of created cities."""
    if City.objects.exists():
        return 0
    created_count = 0
    with lzma.open(path, "rt", encoding="utf-8", newline="") as file:
        reader = csv.DictReader(file)
        while rows := list(islice(reader, BATCH_SIZE)):
            City.objects.bulk_create(map(_build_city, rows))
            CityName.objects.bulk_create(name for row in rows for name in _build_names(row))
            created_count += len(rows)
    return created_count


def load_cafes(directory: Path = CAFES_DIRECTORY) -> int:
    """Store the cafés that are missing, and return their count. Imported data is newer."""
    return sum(
        CafeImporter(read_extract(path), update_existing=False).import_cafes().created
        for path in sorted(directory.glob("*.json.gz"))
    )


def _build_city(row: dict[str, str]) -> City:
    return City(**{column: value for column, value in row.items() if column != "search_keys"})


def _build_names(row: dict[str, str]) -> Iterator[CityName]:
    city_id, population = int(row["id"]), int(row["population"])
    for index, search_key in enumerate(row["search_keys"].split()):
        rank = compute_name_rank(population, is_main_name=index == 0)
        yield CityName(search_key=search_key, city_id=city_id, rank=rank)
