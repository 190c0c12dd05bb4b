import lzma
from io import StringIO

import pytest
from django.core.management import call_command

from cupstamp.cafes.dataset import CITIES_PATH, load_cities
from cupstamp.cafes.tests.factories import CityFactory
from cupstamp.cafes.tests.helpers import write_json

SAMPLE_CITY_NAMES = {
    "Astana", "Bandung", "Berlin", "Helsinki", "Kallio", "Łódź", "Monaco", "Montevideo", "Munich",
    "Münchenstein", "Neubrandenburg", "New York City", "Paris", "Portland", "Shibuya", "Tokyo",
}  # fmt: skip


@pytest.fixture
def helsinki(db):
    return CityFactory()


@pytest.fixture
def import_elements(helsinki, tmp_path):
    """Return a function that imports Overpass elements and returns the command's summary."""

    def run_import(*elements, snapshot_at=None, remark=None, **options):
        document = {
            "osm3s": {"timestamp_osm_base": snapshot_at},
            "remark": remark,
            "elements": elements,
        }
        path = write_json(tmp_path / "cafes.json", document)
        output = StringIO()
        call_command("import_cafes", path, stdout=output, no_color=True, **options)
        return output.getvalue().splitlines()[-1].removeprefix(f"{path}: ")

    return run_import


@pytest.fixture(scope="session")
def sample_cities_path(tmp_path_factory):
    """A few rows of the bundled file, because loading all of it is slow."""
    with lzma.open(CITIES_PATH, "rt", encoding="utf-8") as file:
        lines = [next(file), *(line for line in file if line.split(",")[1] in SAMPLE_CITY_NAMES)]
    path = tmp_path_factory.mktemp("dataset") / CITIES_PATH.name
    path.write_bytes(lzma.compress("".join(lines).encode()))
    return path


@pytest.fixture
def sample_cities(db, sample_cities_path):
    load_cities(sample_cities_path)
