from collections import Counter
from functools import partial
from uuid import uuid4

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.models import CafeStats, Photo, Stamp, Visit
from cupstamp.visits.services import delete_own_data
from cupstamp.visits.tests.factories import VisitFactory
from cupstamp.visits.tests.helpers import post_photo, post_visit


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_twenty_visits_for_one_day_give_one_visit_and_one_stamp(
    run_concurrently, create_client, profile, cafe
):
    requests = [partial(post_visit, create_client(profile), cafe) for _ in range(20)]

    responses = run_concurrently(requests)

    assert count_statuses(responses) == {201: 1, 409: 19}
    assert (Visit.objects.count(), Stamp.objects.count()) == (1, 1)


def test_retries_of_one_visit_all_succeed(run_concurrently, create_client, profile, cafe):
    visit_id = str(uuid4())
    requests = [partial(post_visit, create_client(profile), cafe, id=visit_id) for _ in range(8)]

    assert count_statuses(run_concurrently(requests)) == {201: 1, 200: 7}


def test_eight_uploads_give_four_photos(
    run_concurrently, create_client, profile, visit, media_root
):
    requests = [partial(post_photo, create_client(profile), visit) for _ in range(8)]

    responses = run_concurrently(requests)

    assert count_statuses(responses) == {201: 4, 409: 4}
    assert (Photo.objects.count(), len(list(media_root.rglob("*.full.jpg")))) == (4, 4)


def test_stats_count_every_concurrent_visitor(run_concurrently, create_client, cafe):
    clients = [create_client(profile) for profile in ProfileFactory.create_batch(8)]

    run_concurrently([partial(post_visit, client, cafe) for client in clients])

    assert CafeStats.objects.get().visitor_count == 8


def test_each_write_gets_its_own_revision(run_concurrently, create_client, profile):
    cafes = CafeFactory.create_batch(5)

    run_concurrently([partial(post_visit, create_client(profile), cafe) for cafe in cafes])

    assert sorted(Visit.objects.values_list("revision", flat=True)) == [1, 2, 3, 4, 5]


def test_edits_of_different_fields_are_all_kept(run_concurrently, create_client, profile, visit):
    edits = [{"cupScore": 1}, {"roomScore": 2}, {"note": "Edited"}]
    url = f"/visits/{visit.id}"

    run_concurrently([partial(create_client(profile).patch, url, edit) for edit in edits])

    assert Visit.objects.values_list("cup_score", "room_score", "note").get() == (1, 2, "Edited")


def test_members_who_share_cafes_delete_their_data_without_a_deadlock(run_concurrently):
    cafes = CafeFactory.create_batch(4)
    profiles = ProfileFactory.create_batch(4)
    for index, profile in enumerate(profiles):
        for cafe in cafes[index:] + cafes[:index]:
            VisitFactory(profile=profile, cafe=cafe)

    run_concurrently([partial(delete_own_data, profile.id) for profile in profiles])

    assert list(CafeStats.objects.values_list("visitor_count", flat=True)) == [0, 0, 0, 0]
