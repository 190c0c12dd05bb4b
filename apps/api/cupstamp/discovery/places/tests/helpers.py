from cupstamp.cafes.models import Cafe
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory

ORIGIN = {"lat": 60.16952, "lng": 24.93545}
METERS_PER_DEGREE = 111_195


def create_cafe_north(meters, **fields):
    return CafeFactory(lat=ORIGIN["lat"] + meters / METERS_PER_DEGREE, lng=ORIGIN["lng"], **fields)


def create_cafes(cafe_count, **fields):
    Cafe.objects.bulk_create(CafeFactory.build_batch(cafe_count, city=CityFactory(), **fields))


def search_places(client, **params):
    return client.get("/places/search", ORIGIN | params).json()


def fetch_all_pages(client, **params):
    pages = [search_places(client, **params)]
    while cursor := pages[-1]["next"]:
        pages.append(search_places(client, **params, cursor=cursor))
    return pages


def get_names(*pages):
    return [row["name"] for page in pages for row in page["results"]]
