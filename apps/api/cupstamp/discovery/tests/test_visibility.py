"""Viewer by visit by every call that can reveal a visit."""

from dataclasses import dataclass
from functools import cache
from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.interactions.models import Comment
from cupstamp.interactions.tests.factories import CommentFactory
from cupstamp.social.tests.factories import BlockFactory, FollowFactory, NotificationFactory
from cupstamp.visits.models import Photo, Visit
from cupstamp.visits.tasks import notify_followers
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory

ALL = {"public", "followers", "private", "hidden", "hidden photo"}
SHARED = {"public", "followers", "hidden photo"}
PUBLIC = {"public", "hidden photo"}
NONE = set()

VISIBLE_VISITS = {
    "owner": ALL,
    "follower": SHARED,
    "pending follower": PUBLIC,
    "stranger": PUBLIC,
    "moderator": PUBLIC,
    "blocked": NONE,
    "blocker": NONE,
    "signed out": NONE,
}


@dataclass(frozen=True)
class Content:
    visit: Visit
    photo: Photo
    comment: Comment


@pytest.fixture
def profile(db):
    return ProfileFactory(revision=1)


@pytest.fixture
def viewers(profile):
    return {
        "owner": profile,
        "follower": FollowFactory(followee=profile).follower,
        "pending follower": FollowFactory(followee=profile, is_pending=True).follower,
        "stranger": ProfileFactory(),
        "moderator": ProfileFactory(is_moderator=True),
        "blocked": BlockFactory(blocker=profile).blocked,
        "blocker": BlockFactory(blocked=profile).blocker,
    }


@pytest.fixture
def clients(viewers, create_client, anonymous_client):
    signed_in_clients = {name: create_client(viewer) for name, viewer in viewers.items()}
    return {**signed_in_clients, "signed out": anonymous_client}


@pytest.fixture
def contents(profile):
    return {
        "public": create_content(profile),
        "followers": create_content(profile, visibility="followers"),
        "private": create_content(profile, visibility="private"),
        "hidden": create_content(profile, hidden=True),
        "hidden photo": create_content(profile, is_photo_hidden=True),
    }


def create_content(owner, *, is_photo_hidden=False, **visit_fields):
    visit = VisitFactory(profile=owner, revision=owner.revision, **visit_fields)
    comment = CommentFactory(visit=visit)
    NotificationFactory(recipient=owner, actor=comment.profile, kind="comment", comment=comment)
    return Content(visit, PhotoFactory(visit=visit, hidden=is_photo_hidden), comment)


def limit_table(visit_names, *, owner=None):
    """Narrow VISIBLE_VISITS to `visit_names`, with another row for the owner if one is given."""
    table = {viewer: visible & visit_names for viewer, visible in VISIBLE_VISITS.items()}
    return table if owner is None else {**table, "owner": owner}


def build_table(clients, contents, is_revealed):
    return {
        viewer: {name for name, content in contents.items() if is_revealed(client, content)}
        for viewer, client in clients.items()
    }


OWNER_ONLY = limit_table(NONE, owner=ALL)
FOLLOWER_ONLY = {**limit_table(NONE), "follower": SHARED}
VISIBLE_PHOTOS = limit_table(ALL - {"hidden photo"}, owner=ALL)
LISTED_PHOTOS = limit_table(ALL - {"hidden photo"})
CAFE_NOTE_PHOTOS = limit_table({"public", "followers", "private"})
CAFE_PHOTOS = limit_table({"public", "followers"})
ANONYMOUS_STATS = {**dict.fromkeys(VISIBLE_VISITS, PUBLIC), "signed out": NONE}

SEARCH_PATH = "/places/search?lat={visit.cafe_lat}&lng={visit.cafe_lng}"

# The path, the text by which its response reveals the visit, and who may see that.
READS = [
    ("/visits/{visit.id}", "{visit.id}", VISIBLE_VISITS),
    ("/visits/{visit.id}/interactions", "likeCount", VISIBLE_VISITS),
    ("/visits/{visit.id}/comments", "{comment.id}", VISIBLE_VISITS),
    ("/profiles/{visit.profile_id}/visits", "{visit.id}", VISIBLE_VISITS),
    ("/cafes/{visit.cafe_id}/visits", "{visit.id}", limit_table(ALL - {"hidden"})),
    ("/feeds/community", "{visit.id}", limit_table(PUBLIC)),
    ("/feeds/following", "{visit.id}", FOLLOWER_ONLY),
    ("/cafes/{visit.cafe_id}", "followeeCount", FOLLOWER_ONLY),
    (f"{SEARCH_PATH}&recommended=true", "{visit.cafe_id}", FOLLOWER_ONLY),
    ("/cafes/{visit.cafe_id}/stats", '"visitorCount":1', ANONYMOUS_STATS),
    ("/activity", "{visit.id}", OWNER_ONLY),
    ("/me/changes?sinceRevision=0", "{visit.id}", OWNER_ONLY),
    ("/photos/{photo.storage_key}", "full", VISIBLE_PHOTOS),
    ("/photos/{photo.storage_key}/thumbnail", "thumbnail", VISIBLE_PHOTOS),
    ("/visits/{visit.id}", "{photo.storage_key}", LISTED_PHOTOS),
    ("/profiles/{visit.profile_id}/visits", "{photo.storage_key}", LISTED_PHOTOS),
    ("/feeds/community", "{photo.storage_key}", limit_table({"public"})),
    (
        "/feeds/following",
        "{photo.storage_key}",
        {**FOLLOWER_ONLY, "follower": {"public", "followers"}},
    ),
    ("/cafes/{visit.cafe_id}/visits", "{photo.storage_key}", CAFE_NOTE_PHOTOS),
    ("/cafes/{visit.cafe_id}/photos", "{photo.storage_key}", CAFE_PHOTOS),
    (SEARCH_PATH, "{photo.storage_key}", CAFE_PHOTOS),
]

WRITES = {
    "like": (
        lambda client, content: client.put(f"/visits/{content.visit.id}/like"),
        VISIBLE_VISITS,
    ),
    "comment": (lambda client, content: post_comment(client, content.visit), VISIBLE_VISITS),
    "report visit": (lambda client, content: post_report(client, content.visit), VISIBLE_VISITS),
    "report photo": (lambda client, content: post_report(client, content.photo), VISIBLE_PHOTOS),
    "report comment": (
        lambda client, content: post_report(client, content.comment),
        VISIBLE_VISITS,
    ),
}


def post_comment(client, visit):
    return client.post(f"/visits/{visit.id}/comments", {"id": uuid4(), "text": "Lovely"})


def post_report(client, target):
    target_type = type(target).__name__.lower()
    return client.post(
        "/reports", {"targetType": target_type, "targetId": target.id, "reason": "spam"}
    )


@pytest.mark.parametrize(("path_template", "marker_template", "expected_table"), READS)
def test_read_reveals_only_visible_visits(
    clients, contents, path_template, marker_template, expected_table
):
    get_body = cache(lambda client, path: client.get(path).text)

    def is_revealed(client, content):
        path = path_template.format_map(vars(content))
        return marker_template.format_map(vars(content)) in get_body(client, path)

    assert build_table(clients, contents, is_revealed) == expected_table


@pytest.mark.parametrize(
    "path_template", sorted({path for path, *_ in READS if path.startswith(("/visits", "/photos"))})
)
def test_invisible_and_missing_visits_get_the_same_response(create_client, profile, path_template):
    client = create_client(ProfileFactory())
    content = create_content(profile, visibility="private")
    path = path_template.format_map(vars(content))
    invisible_response = client.get(path)

    content.visit.delete()

    assert (invisible_response.status_code, invisible_response.text) == (404, client.get(path).text)


@pytest.mark.parametrize(("send_write", "expected_table"), WRITES.values(), ids=WRITES.keys())
def test_write_finds_only_visible_visits(clients, contents, send_write, expected_table):
    def is_revealed(client, content):
        return send_write(client, content).status_code not in {401, 404}

    assert build_table(clients, contents, is_revealed) == expected_table


@pytest.mark.usefixtures("contents")
def test_passport_counts_only_visible_visits(clients, profile):
    def get_stamp_count(client):
        response = client.get(f"/profiles/{profile.id}")
        return response.json()["passport"]["stampCount"] if response.status_code == 200 else 0

    stamp_counts = {viewer: get_stamp_count(client) for viewer, client in clients.items()}

    assert stamp_counts == {viewer: len(names) for viewer, names in VISIBLE_VISITS.items()}


def test_report_list_reveals_only_the_reported_visit_to_the_moderator(clients, contents):
    post_report(clients["follower"], contents["followers"].visit)

    def is_revealed(client, content):
        return str(content.visit.id) in client.get("/reports").text

    expected_table = {**limit_table(NONE), "moderator": {"followers"}}
    assert build_table(clients, contents, is_revealed) == expected_table


def test_socket_event_reaches_only_followers_who_may_see_the_visit(
    viewers, contents, published_events, django_capture_on_commit_callbacks
):
    def is_revealed(viewer, content):
        published_events.clear()
        with django_capture_on_commit_callbacks(execute=True):
            notify_followers(content.visit.profile_id, content.visit.id)
        return (viewer.id, "feed") in published_events

    table = build_table(viewers, contents, is_revealed)

    assert table == {viewer: FOLLOWER_ONLY[viewer] for viewer in viewers}
