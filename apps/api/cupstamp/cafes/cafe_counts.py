from collections.abc import Iterable

from django.db.models import Func, IntegerField, OuterRef, Q, Subquery

from cupstamp.cafes.models import Cafe, City


def refresh_cafe_counts(city_ids: Iterable[int]) -> None:
    City.objects.filter(id__in=city_ids).update(
        cafe_count=count_listed_cafes(Q(city=OuterRef("id")))
    )


def count_listed_cafes(condition: Q) -> Subquery:
    # Count() would add a GROUP BY clause, and so return no row instead of zero.
    row_count = Func(template="COUNT(*)", output_field=IntegerField())
    return Subquery(Cafe.objects.listed().filter(condition).values(row_count=row_count))
