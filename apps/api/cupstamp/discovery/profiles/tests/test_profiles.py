import pytest

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory, CityFactory
from cupstamp.social.tests.factories import BlockFactory, FollowFactory
from cupstamp.visits.tests.factories import VisitFactory

INVISIBLE_PROFILE_FACTORIES = {
    "blocked": lambda viewer: BlockFactory(blocker=viewer).blocked,
    "blocker": lambda viewer: BlockFactory(blocked=viewer).blocker,
    "suspended": lambda viewer: ProfileFactory(is_suspended=True),
    "new": lambda viewer: ProfileFactory(is_new=True),
}


def test_profile_page_is_three_queries_after_authentication(
    api_client, profile, django_assert_num_queries
):
    other = ProfileFactory(display_name="Inês Costa", handle="ines_c")
    FollowFactory(follower=other, followee=profile)

    with django_assert_num_queries(4):
        response = api_client.get(f"/profiles/{other.id}")

    assert response.json() == {
        "id": str(other.id),
        "displayName": "Inês Costa",
        "handle": "ines_c",
        "followState": "none",
        "approvesFollowers": False,
        "followsViewer": True,
        "followerCount": 0,
        "followingCount": 1,
        "passport": {"stampCount": 0, "cafeCount": 0, "cityCount": 0, "countryCount": 0},
    }


def test_passport_counts_cities_by_id_not_by_name(api_client):
    other = ProfileFactory()
    oregon = CityFactory(name="Portland", region="Oregon", country_code="US")
    maine = CityFactory(name="Portland", region="Maine", country_code="US")
    VisitFactory.create_batch(2, profile=other, cafe=CafeFactory(city=oregon))
    VisitFactory.create_batch(2, profile=other, cafe__city=maine)

    response = api_client.get(f"/profiles/{other.id}")

    assert response.json()["passport"] == {
        "stampCount": 4,
        "cafeCount": 3,
        "cityCount": 2,
        "countryCount": 1,
    }


def test_passport_omits_the_cafe_city_and_country_of_an_invisible_visit(api_client):
    other = ProfileFactory()
    VisitFactory(profile=other, cafe__city=CityFactory(country_code="FI"))
    VisitFactory(profile=other, cafe__city=CityFactory(country_code="EE"), visibility="private")

    response = api_client.get(f"/profiles/{other.id}")

    assert response.json()["passport"] == {
        "stampCount": 1,
        "cafeCount": 1,
        "cityCount": 1,
        "countryCount": 1,
    }


def test_member_with_a_pending_request_does_not_follow_the_viewer(api_client, profile):
    other = FollowFactory(followee=profile, is_pending=True).follower

    assert api_client.get(f"/profiles/{other.id}").json()["followsViewer"] is False


def test_counts_omit_a_member_blocked_since_the_previous_request(api_client, profile):
    other, blocked = ProfileFactory.create_batch(2)
    FollowFactory(follower=blocked, followee=other)
    FollowFactory(follower=other, followee=blocked)
    api_client.get(f"/profiles/{other.id}")
    BlockFactory(blocker=profile, blocked=blocked)

    body = api_client.get(f"/profiles/{other.id}").json()

    assert (body["followerCount"], body["followingCount"]) == (0, 0)


@pytest.mark.parametrize("suffix", ["", "/visits", "/followers", "/following"])
@pytest.mark.parametrize("relation", INVISIBLE_PROFILE_FACTORIES)
def test_invisible_profile_is_not_found(api_client, profile, relation, suffix):
    other = INVISIBLE_PROFILE_FACTORIES[relation](profile)

    assert api_client.get(f"/profiles/{other.id}{suffix}").status_code == 404


@pytest.mark.parametrize(
    ("list_name", "count_name", "own_role", "row_role"),
    [
        ("followers", "followerCount", "followee", "follower"),
        ("following", "followingCount", "follower", "followee"),
    ],
)
def test_requests_and_invisible_members_are_neither_listed_nor_counted(
    api_client, profile, list_name, count_name, own_role, row_role
):
    other = ProfileFactory()
    FollowFactory(**{own_role: other, row_role: ProfileFactory(handle="visible")})
    FollowFactory(**{own_role: other}, is_pending=True)
    for create_profile in INVISIBLE_PROFILE_FACTORIES.values():
        FollowFactory(**{own_role: other, row_role: create_profile(profile)})

    rows = api_client.get(f"/profiles/{other.id}/{list_name}").json()["results"]

    assert [row["handle"] for row in rows] == ["visible"]
    assert api_client.get(f"/profiles/{other.id}").json()[count_name] == 1


def test_follower_rows_carry_the_viewers_follow_state(api_client, profile):
    other = ProfileFactory()
    followed, requested, _ = FollowFactory.create_batch(3, followee=other)
    FollowFactory(follower=profile, followee=followed.follower)
    FollowFactory(follower=profile, followee=requested.follower, is_pending=True)

    rows = api_client.get(f"/profiles/{other.id}/followers").json()["results"]

    assert [row["followState"] for row in rows] == ["none", "requested", "following"]
