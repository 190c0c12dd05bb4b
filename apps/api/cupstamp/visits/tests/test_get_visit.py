from uuid import uuid4

from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory


def test_reveals_no_time_of_day(api_client):
    body = api_client.get(f"/visits/{VisitFactory().id}").json()

    assert set(body) == {
        "id",
        "cafeId",
        "cafe",
        "profile",
        "visitedOn",
        "drink",
        "cupScore",
        "roomScore",
        "wouldGoBack",
        "note",
        "visibility",
        "hidden",
        "photos",
    }


def test_lists_photos_in_upload_order_without_hidden_ones(api_client):
    visit = VisitFactory()
    for width, hidden in [(300, False), (200, True), (100, False)]:
        PhotoFactory(visit=visit, width=width, hidden=hidden)

    photos = api_client.get(f"/visits/{visit.id}").json()["photos"]

    assert [photo["width"] for photo in photos] == [300, 100]


def test_private_and_missing_visits_get_the_same_response(api_client):
    private_response = api_client.get(f"/visits/{VisitFactory(visibility='private').id}")
    missing_response = api_client.get(f"/visits/{uuid4()}")

    assert (private_response.status_code, private_response.json()) == (404, missing_response.json())


def test_makes_one_query_after_authentication(api_client, django_assert_num_queries):
    visit = PhotoFactory().visit

    with django_assert_num_queries(2):
        api_client.get(f"/visits/{visit.id}")
