import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from cupstamp.accounts.sessions import create_session, issue_tokens
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.interactions.tests.factories import CommentFactory
from cupstamp.moderation.tests.factories import file_report
from cupstamp.social.tests.factories import BlockFactory, FollowFactory, NotificationFactory
from cupstamp.visits.tests.api_requests import encode_image
from cupstamp.visits.tests.factories import PhotoFactory, SavedCafeFactory, VisitFactory

IMPORT_FILE = b"name,lat,lng\nKaffa,60.17,24.94\nUnknown,,\n"


@pytest.fixture
def profile(db):
    return ProfileFactory(is_moderator=True)


@pytest.fixture
def known_values(operation, profile, api_client, mailoutbox):
    """Store related rows, and return by parameter name the values that no generator would guess."""
    friend = ProfileFactory()
    FollowFactory(follower=profile, followee=friend)
    FollowFactory(follower=friend, followee=profile)
    BlockFactory(blocker=profile)
    cafe = CafeFactory(name="Kaffa", lat=60.17, lng=24.94, hours_text="Mo-Su 08:00-18:00")
    SavedCafeFactory(profile=profile, cafe=cafe)
    photo = PhotoFactory(visit=VisitFactory(profile=profile, cafe=cafe))
    friend_photo = PhotoFactory(visit=VisitFactory(profile=friend, cafe=cafe, note="Calm"))
    upload = {"file": SimpleUploadedFile("list.csv", IMPORT_FILE)}
    api_client.post("/auth/email/request", {"email": "mara@example.com"})

    values_by_path = {
        "/auth/email/verify": {"email": "mara@example.com", "code": mailoutbox[0].subject[:6]},
        "/imports": {"file": IMPORT_FILE},
        "/me": {"handle": profile.handle},
        "/places/search": {"lat": cafe.lat, "lng": cafe.lng},
        "/reports": {"targetType": "visit", "targetId": str(friend_photo.visit_id)},
        "/visits/{visit_id}/photos": {"file": encode_image()},
    }
    return {
        "cafe_id": str(cafe.id),
        "cafeId": str(cafe.id),
        "choices": [{"rowNumber": 2, "cafeId": str(cafe.id)}],
        "cityIds": [cafe.city_id],
        "comment_id": str(CommentFactory(visit=photo.visit, profile=friend).id),
        "cursor": "",
        "export_id": api_client.post("/exports").json()["id"],
        "ids": str(cafe.id),
        "import_id": api_client.post("/imports", upload, format="multipart").json()["id"],
        "latestId": NotificationFactory(recipient=profile).id,
        "photo_id": str(photo.id),
        "profile_id": str(friend.id),
        "refreshToken": issue_tokens(create_session(profile)).refresh_token,
        "report_id": str(file_report(friend_photo).id),
        "storage_key": str(friend_photo.storage_key),
        "visit_id": str(photo.visit_id),
        "visitedOn": "1999-05-01",
        **values_by_path.get(operation.path, {}),
    }
