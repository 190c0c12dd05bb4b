from uuid import uuid4

import pytest
from django.utils import timezone

from cupstamp.core.models import RateLimitCounter
from cupstamp.core.querysets import build_once_per_viewer

pytestmark = pytest.mark.django_db


@build_once_per_viewer
def select_counts(viewer_id):
    return RateLimitCounter.objects.filter(key=viewer_id).values("count")


def create_counter(viewer_id, count):
    RateLimitCounter.objects.create(key=viewer_id, count=count, expires_at=timezone.now())


def test_rows_are_read_again_at_each_call():
    viewer_id = uuid4()
    list(select_counts(viewer_id))

    create_counter(viewer_id, 7)

    assert list(select_counts(viewer_id)) == [{"count": 7}]


def test_viewers_do_not_share_a_queryset():
    viewer_id = uuid4()
    create_counter(viewer_id, 7)
    list(select_counts(viewer_id))

    assert list(select_counts(uuid4())) == []


def test_use_as_a_subquery_does_not_change_the_next_queryset():
    viewer_id = uuid4()
    create_counter(viewer_id, 7)
    list(RateLimitCounter.objects.filter(count__in=select_counts(viewer_id)))

    table_map = select_counts(viewer_id).query.table_map

    assert table_map == {"core_ratelimitcounter": ["core_ratelimitcounter"]}
