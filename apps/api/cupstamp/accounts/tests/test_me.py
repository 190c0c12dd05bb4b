from functools import partial

import pytest

from cupstamp.accounts.tests.factories import ProfileFactory


def test_new_profile_has_no_name_or_handle(create_client):
    profile = ProfileFactory(is_new=True, auth_user__email="mara@example.com")

    response = create_client(profile).get("/me")

    assert response.json() == {
        "id": str(profile.id),
        "email": "mara@example.com",
        "displayName": None,
        "handle": None,
        "isModerator": False,
        "approvesFollowers": False,
    }


def test_onboarding_sets_name_and_handle(create_client):
    client = create_client(ProfileFactory(is_new=True))

    client.patch("/me", {"displayName": "Mara", "handle": "mara"})

    me = client.get("/me").json()
    assert (me["displayName"], me["handle"]) == ("Mara", "mara")


def test_onboarding_requires_a_name(create_client):
    response = create_client(ProfileFactory(is_new=True)).patch("/me", {"handle": "mara"})

    assert response.json()["fields"] == {"displayName": ["Enter your name."]}


def test_handle_is_normalized(api_client):
    assert api_client.patch("/me", {"handle": "@Mara "}).json()["handle"] == "mara"


@pytest.mark.parametrize("handle", ["", "@", "ab", "a" * 21, "ma ra", "mara!", "märta", None])
def test_invalid_handle_is_rejected(api_client, handle):
    response = api_client.patch("/me", {"handle": handle})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["handle"])


@pytest.mark.parametrize("display_name", ["", " M ", "M" * 31, "Ma\x00ra", "\u200b\u200b", None])
def test_invalid_display_name_is_rejected(api_client, display_name):
    response = api_client.patch("/me", {"displayName": display_name})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["displayName"])


@pytest.mark.parametrize("display_name", [" Mara\n  Lind ", "Mara\x1b Lind", "\u202eMara Lind"])
def test_display_name_is_one_line_of_visible_text(api_client, display_name):
    response = api_client.patch("/me", {"displayName": display_name})

    assert response.json()["displayName"] == "Mara Lind"


def test_taken_handle_is_a_conflict(api_client):
    ProfileFactory(handle="mara")

    response = api_client.patch("/me", {"handle": "Mara"})

    assert response.status_code == 409
    assert response.json()["fields"] == {"handle": ["That handle is taken."]}


def test_own_handle_can_be_sent_again(api_client, profile):
    assert api_client.patch("/me", {"handle": profile.handle}).status_code == 200


def test_one_of_concurrent_claims_gets_the_handle(create_client, run_concurrently):
    clients = [create_client(profile) for profile in ProfileFactory.create_batch(4)]

    responses = run_concurrently(
        [partial(client.patch, "/me", {"handle": "mara"}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_edit_keeps_the_fields_that_it_omits(create_client):
    client = create_client(ProfileFactory(approves_followers=True))

    assert client.patch("/me", {"displayName": "Mara"}).json()["approvesFollowers"] is True


def test_moderator_flag_is_not_writable(api_client):
    assert api_client.patch("/me", {"isModerator": True}).json()["isModerator"] is False


def test_edit_updates_the_search_text(api_client, profile):
    api_client.patch("/me", {"displayName": "Zoë Øst", "handle": "flat_white"})

    profile.refresh_from_db()
    assert profile.search_text == "zoe ost flat white"
