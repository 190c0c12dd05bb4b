from uuid import uuid4

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.visits.models import CafeStats, SavedCafe, Stamp, Visit
from cupstamp.visits.services import delete_own_data
from cupstamp.visits.tests.factories import SavedCafeFactory, VisitFactory
from cupstamp.visits.tests.helpers import post_photo, post_visit


def test_deletes_the_visit_with_its_stamp(api_client, visit):
    response = api_client.delete(f"/visits/{visit.id}")

    assert response.status_code == 204
    assert (Visit.objects.count(), Stamp.objects.count()) == (0, 0)


def test_leaves_the_save_state(api_client, profile, cafe, visit):
    SavedCafeFactory(profile=profile, cafe=cafe, state="go_back")

    api_client.delete(f"/visits/{visit.id}")

    assert SavedCafe.objects.get().state == "go_back"


def test_frees_the_date_for_a_new_visit(api_client, cafe, visit):
    api_client.delete(f"/visits/{visit.id}")

    assert post_visit(api_client, cafe).status_code == 201


@pytest.mark.parametrize(
    "send_write",
    [
        lambda client, visit: post_visit(client, visit.cafe, id=str(visit.id)),
        lambda client, visit: client.patch(f"/visits/{visit.id}", {"cupScore": 1}),
        post_photo,
    ],
    ids=["create", "edit", "upload"],
)
def test_deletion_wins_over_a_later_write(api_client, visit, send_write):
    api_client.delete(f"/visits/{visit.id}")

    response = send_write(api_client, visit)

    assert (response.status_code, response.json()["code"]) == (410, "deleted")


def test_deletion_wins_over_a_creation_that_arrives_after_it(api_client, cafe):
    visit_id = str(uuid4())
    api_client.delete(f"/visits/{visit_id}")

    assert post_visit(api_client, cafe, id=visit_id).status_code == 410


def test_another_member_cannot_reuse_a_deleted_id(api_client, create_client, cafe, visit):
    api_client.delete(f"/visits/{visit.id}")

    response = post_visit(create_client(ProfileFactory()), cafe, id=str(visit.id))

    assert response.status_code == 404


def test_another_members_visit_is_not_found(api_client):
    response = api_client.delete(f"/visits/{VisitFactory().id}")

    assert (response.status_code, Visit.objects.count()) == (404, 1)


def test_deleting_own_data_leaves_only_other_members_in_the_stats(profile, cafe, visit):
    VisitFactory(cafe=cafe)

    delete_own_data(profile.id)

    assert (Visit.objects.count(), CafeStats.objects.get().visitor_count) == (1, 1)
