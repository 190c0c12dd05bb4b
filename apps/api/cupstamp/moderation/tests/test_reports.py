from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.interactions.tests.factories import CommentFactory
from cupstamp.moderation.models import Report
from cupstamp.moderation.tests.factories import file_report
from cupstamp.social.tests.factories import FollowFactory
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory

TARGET_FACTORIES = {
    "visit": VisitFactory,
    "photo": PhotoFactory,
    "comment": CommentFactory,
    "profile": ProfileFactory,
    "cafe": CafeFactory,
}


def post_report(client, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam", **fields}
    return client.post("/reports", body)


def get_reported_photo(moderator_client, photo):
    return moderator_client.get(f"/moderation/photos/{photo.storage_key}")


def list_groups(moderator_client):
    return moderator_client.get("/reports").json()["results"]


@pytest.mark.parametrize("target_type", TARGET_FACTORIES)
def test_report_reaches_the_moderators(api_client, moderator_client, target_type):
    target = TARGET_FACTORIES[target_type]()

    post_report(api_client, target_type, target.id)

    [group] = list_groups(moderator_client)
    assert (group["targetType"], group["targetId"]) == (target_type, str(target.id))


@pytest.mark.parametrize("target_type", TARGET_FACTORIES)
def test_missing_target_is_not_found(api_client, target_type):
    assert post_report(api_client, target_type, uuid4()).status_code == 404


@pytest.mark.parametrize("target_type", TARGET_FACTORIES)
def test_deleting_the_target_deletes_its_reports(db, target_type):
    target = TARGET_FACTORIES[target_type]()
    file_report(target)

    target.delete()

    assert Report.objects.count() == 0


def test_report_hides_nothing_by_itself(api_client):
    visit = VisitFactory()

    post_report(api_client, "visit", visit.id)

    assert api_client.get(f"/visits/{visit.id}").status_code == 200


def test_report_is_idempotent(api_client):
    visit = VisitFactory()
    post_report(api_client, "visit", visit.id)

    response = post_report(api_client, "visit", visit.id)

    assert response.status_code == 200
    assert Report.objects.count() == 1


@pytest.mark.parametrize(
    "fields", [{"reason": "closed"}, {"reason": "boring"}, {"details": "a" * 501}]
)
def test_invalid_field_is_named(api_client, fields):
    response = post_report(api_client, "visit", VisitFactory().id, **fields)

    assert response.json()["fields"].keys() == fields.keys()


def test_own_content_cannot_be_reported(api_client, profile):
    assert post_report(api_client, "visit", VisitFactory(profile=profile).id).status_code == 400


def test_reports_on_one_target_form_one_group(moderator_client):
    visit = VisitFactory()
    file_report(visit, reason="other", details="An advert")
    file_report(visit, reason="spam")
    file_report(visit, reason="spam")

    [group] = list_groups(moderator_client)

    assert group["reasons"] == [
        {"reason": "spam", "reportCount": 2},
        {"reason": "other", "reportCount": 1},
    ]
    assert group["details"] == ["An advert"]


def test_group_has_the_reason_of_its_oldest_report(moderator_client):
    visit = VisitFactory()
    file_report(visit, reason="offensive")
    file_report(visit, reason="spam")

    [group] = list_groups(moderator_client)

    assert group["reason"] == "offensive"


def test_target_that_has_waited_longest_comes_first(moderator_client):
    first, second = VisitFactory.create_batch(2)
    for visit in (first, second, first):
        file_report(visit)

    target_ids = [group["targetId"] for group in list_groups(moderator_client)]

    assert target_ids == [str(first.id), str(second.id)]


def test_moderator_reads_the_text_as_reported_not_as_edited(create_client, moderator_client):
    visit = VisitFactory(drink="Cortado", note="Buy my beans")
    file_report(visit)

    create_client(visit.profile).patch(
        f"/visits/{visit.id}", {"note": "A secret", "visibility": "private"}
    )

    [group] = list_groups(moderator_client)
    assert group["reportedTexts"] == ["Cortado\nCup 4, room 3, would go back\nBuy my beans"]


def test_reported_comment_reveals_nothing_of_its_visit(moderator_client):
    comment = CommentFactory(text="Rude", visit__visibility="followers")
    PhotoFactory(visit=comment.visit)
    file_report(comment, reporter=comment.visit.profile)

    [group] = list_groups(moderator_client)

    assert (group["reportedTexts"], group["cafe"], group["photos"]) == (["Rude"], None, [])


def test_moderator_sees_a_restricted_photo_only_through_its_report(moderator_client):
    photo = PhotoFactory(visit__visibility="followers")
    file_report(photo, reporter=FollowFactory(followee=photo.visit.profile).follower)

    assert get_reported_photo(moderator_client, photo).content == b"full"
    assert moderator_client.get(f"/photos/{photo.storage_key}").status_code == 404


def test_settled_report_serves_no_photo(moderator_client):
    photo = PhotoFactory()

    moderator_client.post(f"/reports/{file_report(photo).id}/dismiss")

    assert get_reported_photo(moderator_client, photo).status_code == 404


def test_reported_visit_shows_only_the_photos_that_the_reporter_saw(moderator_client):
    photo = PhotoFactory()
    PhotoFactory(visit=photo.visit, hidden=True)
    file_report(photo.visit)
    PhotoFactory(visit=photo.visit)

    [group] = list_groups(moderator_client)

    assert [row["id"] for row in group["photos"]] == [str(photo.id)]


def test_reported_photo_reveals_no_other_photo_of_its_visit(moderator_client):
    reported_photo, other_photo = PhotoFactory.create_batch(2, visit=VisitFactory())
    file_report(reported_photo)

    assert get_reported_photo(moderator_client, other_photo).status_code == 404


@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("GET", "/reports"),
        ("GET", "/moderation/photos/{report.photo.storage_key}"),
        ("POST", "/reports/{report.id}/hide"),
        ("POST", "/reports/{report.id}/dismiss"),
        ("POST", "/reports/{report.id}/suspend"),
        ("GET", "/moderation/cafes/{report.photo.visit.cafe_id}"),
        ("PATCH", "/moderation/cafes/{report.photo.visit.cafe_id}"),
    ],
)
def test_moderation_needs_the_moderator_flag(api_client, method, path_template):
    path = path_template.format(report=file_report(PhotoFactory()))

    assert api_client.generic(method, path).json()["code"] == "moderator_required"
