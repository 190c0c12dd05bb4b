import pytest
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from cupstamp.core.models import RateLimitCounter
from cupstamp.core.pagination import paginate_queryset

pytestmark = pytest.mark.django_db


def create_rows(indexes):
    now = timezone.now()
    RateLimitCounter.objects.bulk_create(
        RateLimitCounter(key=f"{index:03}", count=index % 2, expires_at=now) for index in indexes
    )


def get_page(ordering, cursor=None):
    return paginate_queryset(RateLimitCounter.objects.all(), ordering, cursor)


@pytest.mark.parametrize(("row_count", "has_next"), [(0, False), (20, False), (21, True)])
def test_next_is_null_on_the_last_page(row_count, has_next):
    create_rows(range(row_count))

    assert (get_page(["key"]).next is not None) is has_next


@pytest.mark.parametrize("ordering", [["key"], ["-key"], ["count", "-key"], ["-expires_at", "key"]])
def test_pages_hold_every_row_once_despite_ties(ordering):
    create_rows(range(35))

    first_page = get_page(ordering)
    rows = first_page.results + get_page(ordering, first_page.next).results

    assert rows == list(RateLimitCounter.objects.order_by(*ordering))


def test_insert_before_the_cursor_does_not_shift_the_next_page():
    create_rows(range(22))
    cursor = get_page(["-key"]).next
    create_rows(range(22, 30))

    assert [row.key for row in get_page(["-key"], cursor).results] == ["001", "000"]


def test_dictionary_rows_give_the_same_cursor():
    create_rows(range(21))

    page = paginate_queryset(RateLimitCounter.objects.values("key"), ["key"], None)

    assert page.next == get_page(["key"]).next


@pytest.mark.parametrize("cursor", ["x", "WyIxIl0.signature", "é.ü"])
def test_unsigned_cursor_is_rejected(cursor):
    with pytest.raises(ValidationError, match="cursor"):
        get_page(["key"], cursor)


def test_cursor_of_another_ordering_is_rejected():
    create_rows(range(21))
    cursor = get_page(["key"]).next

    with pytest.raises(ValidationError, match="cursor"):
        get_page(["count", "key"], cursor)
