import pytest

from cupstamp.accounts.tests.factories import ProfileFactory

pytestmark = pytest.mark.urls("cupstamp.accounts.tests.urls")


@pytest.mark.parametrize("url", ["/default", "/moderated"])
def test_views_require_a_session(anonymous_client, url):
    assert anonymous_client.get(url).status_code == 401


def test_read_is_allowed_before_onboarding(create_client):
    assert create_client(ProfileFactory(is_new=True)).get("/default").status_code == 200


def test_write_requires_onboarding(create_client):
    response = create_client(ProfileFactory(is_new=True)).post("/default")

    assert (response.status_code, response.json()["code"]) == (403, "onboarding_required")


@pytest.mark.parametrize(("is_moderator", "expected_status"), [(True, 200), (False, 403)])
def test_moderator_views_require_the_flag(create_client, is_moderator, expected_status):
    client = create_client(ProfileFactory(is_moderator=is_moderator))

    assert client.get("/moderated").status_code == expected_status
