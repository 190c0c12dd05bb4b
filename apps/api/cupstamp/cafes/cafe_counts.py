from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce, NullIf

from cupstamp.cafes.geometry import build_radius_filter
from cupstamp.cafes.models import Cafe, City

DISTRICT_RADIUS_METERS = 2_000


def refresh_cafe_counts(cities: QuerySet[City]) -> None:
    """Count each city's listed cafés, or for one that owns none, those around its centre.

    The second count serves districts and wards such as Shibuya, whose cafés belong to Tokyo.
    """
    own_count = _count_listed_cafes(Q(city=OuterRef("id")))
    nearby_count = _count_listed_cafes(
        build_radius_filter(OuterRef("position"), DISTRICT_RADIUS_METERS)
    )
    cafe_count = Coalesce(NullIf(own_count, 0), nearby_count)
    cities.exclude(cafe_count=cafe_count).update(cafe_count=cafe_count)


def refresh_cafe_counts_around(cafe: Cafe) -> None:
    nearby_cities = City.objects.within(cafe.lat, cafe.lng, DISTRICT_RADIUS_METERS)
    refresh_cafe_counts(nearby_cities | City.objects.filter(id=cafe.city_id))


def _count_listed_cafes(condition: Q) -> Subquery:
    # Count() would add a GROUP BY clause, and so return no row instead of zero.
    row_count = Func(template="COUNT(*)", output_field=IntegerField())
    return Subquery(Cafe.objects.listed().filter(condition).values(row_count=row_count))
