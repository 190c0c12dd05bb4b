import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from hypothesis.internal.conjecture import providers

from cupstamp.accounts.sessions import create_session, issue_tokens
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.interactions.tests.factories import CommentFactory
from cupstamp.moderation.tests.factories import file_report
from cupstamp.social.tests.factories import BlockFactory, FollowFactory, NotificationFactory
from cupstamp.visits.tests.factories import PhotoFactory, SavedCafeFactory, VisitFactory
from cupstamp.visits.tests.helpers import encode_image

IMPORT_FILE = b"name,lat,lng\nKaffa,60.17,24.94\nUnknown,,\n"
PHOTO_FILE = encode_image()
FIXTURE_NAMES_BY_RESOURCE = {
    "auth": "auth_values",
    "exports": "export_values",
    "imports": "import_values",
}


@pytest.fixture
def profile(db):
    return ProfileFactory(is_moderator=True)


@pytest.fixture(autouse=True)
def ignore_source_constants(monkeypatch):
    """Hypothesis also draws the literals of imported modules, which vary with the test order."""
    monkeypatch.setattr(providers, "_get_local_constants", providers.Constants)


@pytest.fixture
def known_values(operation, request):
    """Store the rows that `operation` needs, and return valid values by parameter name."""
    resource = operation.path.split("/")[1]
    fixture_name = FIXTURE_NAMES_BY_RESOURCE.get(resource, "community_values")
    return {"cursor": "", **request.getfixturevalue(fixture_name)}


@pytest.fixture
def cafe(db):
    return CafeFactory(name="Kaffa", lat=60.17, lng=24.94, hours_text="Mo-Su 08:00-18:00")


@pytest.fixture
def auth_values(profile, api_client, mailoutbox):
    api_client.post("/auth/email/request", {"email": "mara@example.com"})
    return {
        "code": mailoutbox[0].subject[:6],
        "email": "mara@example.com",
        "refreshToken": issue_tokens(create_session(profile)).refresh_token,
    }


@pytest.fixture
def export_values(api_client):
    return {"export_id": api_client.post("/exports").json()["id"]}


@pytest.fixture
def import_values(api_client, cafe):
    upload = {"file": SimpleUploadedFile("list.csv", IMPORT_FILE)}
    return {
        "choices": [{"rowNumber": 2, "cafeId": str(cafe.id)}],
        "cityIds": [cafe.city_id],
        "file": IMPORT_FILE,
        "import_id": api_client.post("/imports", upload, format="multipart").json()["id"],
    }


@pytest.fixture
def community_values(operation, profile, cafe):
    followee = ProfileFactory()
    FollowFactory(follower=profile, followee=followee)
    FollowFactory(follower=followee, followee=profile)
    BlockFactory(blocker=profile)
    SavedCafeFactory(profile=profile, cafe=cafe)
    photo = PhotoFactory(visit=VisitFactory(profile=profile, cafe=cafe))
    followee_photo = PhotoFactory(visit=VisitFactory(profile=followee, cafe=cafe, note="Calm"))

    values_by_path = {
        "/me": {"handle": profile.handle},
        "/places/search": {"lat": cafe.lat, "lng": cafe.lng},
        "/reports": {"targetType": "visit", "targetId": str(followee_photo.visit_id)},
    }
    return {
        "cafe_id": str(cafe.id),
        "cafeId": str(cafe.id),
        "comment_id": str(CommentFactory(visit=photo.visit, profile=followee).id),
        "file": PHOTO_FILE,
        "ids": str(cafe.id),
        "latestId": NotificationFactory(recipient=profile).id,
        "photo_id": str(photo.id),
        "profile_id": str(followee.id),
        "report_id": str(file_report(followee_photo).id),
        "storage_key": str(followee_photo.storage_key),
        "visit_id": str(photo.visit_id),
        "visitedOn": "1999-05-01",
        **values_by_path.get(operation.path, {}),
    }
