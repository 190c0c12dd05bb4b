from uuid import uuid4

import pytest

from cupstamp.visits.tests.factories import PhotoFactory, SavedCafeFactory
from cupstamp.visits.tests.helpers import post_photo, post_visit

NEW_ID = str(uuid4())
PHOTO_ID = uuid4()

WRITES = {
    "create visit": lambda client, visit: post_visit(
        client, visit.cafe, id=NEW_ID, visitedOn="2026-05-02"
    ),
    "edit visit": lambda client, visit: client.patch(f"/visits/{visit.id}", {"wouldGoBack": False}),
    "delete visit": lambda client, visit: client.delete(f"/visits/{visit.id}"),
    "add photo": lambda client, visit: post_photo(client, visit, photo_id=NEW_ID),
    "delete photo": lambda client, visit: client.delete(f"/visits/{visit.id}/photos/{PHOTO_ID}"),
    "save cafe": lambda client, visit: client.put(
        f"/saved-cafes/{visit.cafe_id}", {"state": "visited"}
    ),
    "set note": lambda client, visit: client.patch(
        f"/saved-cafes/{visit.cafe_id}", {"note": "Back room"}
    ),
    "unsave cafe": lambda client, visit: client.delete(f"/saved-cafes/{visit.cafe_id}"),
}


@pytest.mark.parametrize("send_write", WRITES.values(), ids=WRITES)
def test_write_is_idempotent(api_client, profile, cafe, visit, send_write):
    PhotoFactory(id=PHOTO_ID, visit=visit)
    SavedCafeFactory(profile=profile, cafe=cafe)
    first_response = send_write(api_client, visit)
    expected_changes = api_client.get("/me/changes").json()

    second_response = send_write(api_client, visit)

    assert second_response.content == first_response.content
    assert api_client.get("/me/changes").json() == {**expected_changes, "revision": 1}
