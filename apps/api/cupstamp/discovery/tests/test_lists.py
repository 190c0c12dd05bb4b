"""Properties that every paged list of members, visits, comments and reports must have."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.discovery.tests.helpers import list_all_ids
from cupstamp.interactions.tests.factories import CommentFactory
from cupstamp.moderation.tests.factories import file_report
from cupstamp.social.tests.factories import BlockFactory, FollowFactory, NotificationFactory
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory

# Each function adds one row to its list, given a visit of the signed-in member.
ROW_FACTORIES = {
    "/feeds/community": lambda visit: PhotoFactory().visit,
    "/feeds/following": lambda visit: VisitFactory(
        profile=FollowFactory(follower=visit.profile).followee
    ),
    "/profiles?q=barista": lambda visit: ProfileFactory(display_name="Barista"),
    "/profiles/{visit.profile_id}/visits": lambda visit: VisitFactory(profile=visit.profile),
    "/profiles/{visit.profile_id}/followers": lambda visit: (
        FollowFactory(followee=visit.profile).follower
    ),
    "/profiles/{visit.profile_id}/following": lambda visit: (
        FollowFactory(follower=visit.profile).followee
    ),
    "/follow-requests": lambda visit: (
        FollowFactory(followee=visit.profile, is_pending=True).follower
    ),
    "/blocks": lambda visit: BlockFactory(blocker=visit.profile).blocked,
    "/activity": lambda visit: NotificationFactory(recipient=visit.profile),
    "/visits/{visit.id}/comments": lambda visit: CommentFactory(visit=visit),
    "/reports": lambda visit: file_report(PhotoFactory()),
}


@pytest.fixture
def profile(db):
    return ProfileFactory(is_moderator=True)


@pytest.fixture
def visit(profile):
    return VisitFactory(profile=profile, visibility="private")


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


@pytest.mark.parametrize("path_template", ROW_FACTORIES)
def test_list_makes_as_many_queries_for_20_rows_as_for_1(api_client, visit, path_template):
    path = path_template.format(visit=visit)
    create_row = ROW_FACTORIES[path_template]
    create_row(visit)
    query_count_for_one_row = count_queries(api_client, path)

    for _ in range(19):
        create_row(visit)

    assert count_queries(api_client, path) == query_count_for_one_row <= 3


@pytest.mark.parametrize("path_template", ROW_FACTORIES)
def test_paging_between_inserts_returns_each_earlier_row_once(api_client, visit, path_template):
    create_row = ROW_FACTORIES[path_template]
    earlier_ids = [str(create_row(visit).id) for _ in range(23)]

    row_ids = list_all_ids(
        api_client, path_template.format(visit=visit), between_pages=lambda: create_row(visit)
    )

    assert [row_ids.count(row_id) for row_id in earlier_ids] == [1] * 23
