from io import StringIO

import pytest
from django.core.management import call_command

from cupstamp.cafes.dataset import load_cafes
from cupstamp.cafes.geocoding import search_cities
from cupstamp.cafes.models import Cafe

pytestmark = pytest.mark.usefixtures("sample_cities")


def test_search_for_each_bundled_city_leads_to_its_cafes():
    load_cafes()

    city_names = ["Astana", "Berlin", "Helsinki", "Monaco", "Montevideo", "Neubrandenburg"]
    assert [search_cities(name)[0].cafe_count for name in city_names] == [86, 121, 87, 21, 68, 24]


def test_repeated_load_creates_nothing():
    load_cafes()
    output = StringIO()

    call_command("load_dataset", stdout=output)

    assert "Created 0 cities and 0 cafés" in output.getvalue()


def test_repeated_load_keeps_later_changes():
    load_cafes()
    Cafe.objects.update(is_closed=True)

    load_cafes()

    assert Cafe.objects.listed().count() == 0
