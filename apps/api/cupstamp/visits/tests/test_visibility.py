import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.social.tests.factories import BlockFactory, FollowFactory
from cupstamp.visits.models import Photo, Visit
from cupstamp.visits.selectors import select_visit_details
from cupstamp.visits.serializers import VisitSerializer
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory

VISIT_KINDS = {
    "public": {"visibility": "public"},
    "followers": {"visibility": "followers"},
    "private": {"visibility": "private"},
    "hidden public": {"visibility": "public", "hidden": True},
    "hidden followers": {"visibility": "followers", "hidden": True},
}

VIEWER_FACTORIES = {
    "owner": lambda owner: owner,
    "follower": lambda owner: FollowFactory(followee=owner).follower,
    "pending follower": lambda owner: FollowFactory(followee=owner, is_pending=True).follower,
    "followee": lambda owner: FollowFactory(follower=owner).followee,
    "stranger": lambda owner: ProfileFactory(),
    "moderator": lambda owner: ProfileFactory(is_moderator=True),
    "blocked": lambda owner: BlockFactory(blocker=owner).blocked,
    "blocker": lambda owner: BlockFactory(blocked=owner).blocker,
}


@pytest.mark.parametrize(
    ("viewer_kind", "expected_kinds"),
    [
        ("owner", set(VISIT_KINDS)),
        ("follower", {"public", "followers"}),
        ("pending follower", {"public"}),
        ("followee", {"public"}),
        ("stranger", {"public"}),
        ("moderator", {"public"}),
        ("blocked", set()),
        ("blocker", set()),
    ],
)
@pytest.mark.parametrize(("model", "note_path"), [(Visit, "note"), (Photo, "visit__note")])
def test_viewer_sees_only_what_is_shared_with_them(
    profile, model, note_path, viewer_kind, expected_kinds
):
    for kind, fields in VISIT_KINDS.items():
        PhotoFactory(visit=VisitFactory(profile=profile, note=kind, **fields))
    viewer = VIEWER_FACTORIES[viewer_kind](profile)

    visible_kinds = model.objects.visible_to(viewer.id).values_list(note_path, flat=True)

    assert set(visible_kinds) == expected_kinds


def test_suspended_members_visit_is_invisible_to_followers(profile):
    visit = VisitFactory(profile__is_suspended=True)
    FollowFactory(follower=profile, followee=visit.profile)

    assert list(Visit.objects.visible_to(profile.id)) == []


def test_page_of_visits_is_serialized_from_one_query(profile, django_assert_num_queries):
    PhotoFactory.create_batch(3)
    visits = select_visit_details(Visit.objects.visible_to(profile.id))

    with django_assert_num_queries(1):
        rows = VisitSerializer(visits, many=True).data

    assert [len(row["photos"]) for row in rows] == [1, 1, 1]
