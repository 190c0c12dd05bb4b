from functools import partial
from uuid import uuid4

import pytest
from django.apps import apps
from django.core.management import CommandError, call_command

from cupstamp.account_data.tests.helpers import list_stored_files
from cupstamp.accounts.models import Profile, SignInCode, User
from cupstamp.accounts.sessions import create_session, issue_tokens
from cupstamp.accounts.sign_in import REQUESTS_PER_IP
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.core.models import RateLimitCounter
from cupstamp.core.rate_limits import reset_rate_limit
from cupstamp.social.tests.factories import FollowFactory
from cupstamp.visits.models import Photo
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory


def delete_account(client, profile):
    return client.delete(f"/me?handle={profile.handle}")


def list_identifiers(profile):
    records = [
        profile,
        profile.auth_user,
        *profile.visits.all(),
        *profile.comments.all(),
        *profile.private_cafes.all(),
        *profile.sessions.all(),
        *Photo.objects.filter(visit__profile=profile),
    ]
    return {profile.auth_user.email, profile.handle, *(record.id for record in records)}


def find_models_containing(identifiers):
    """Search every column, so that an id stored without a foreign key is found too."""
    return {
        model._meta.label
        for model in apps.get_models(include_auto_created=True)
        for row in model._base_manager.values_list()
        if any(f"'{identifier}'" in repr(row) for identifier in identifiers)
    }


def test_full_profile_fills_every_relation_to_a_member(full_profile):
    """Fails for a new model that points to a member, until the deletion tests include it."""
    empty_relations = [
        str(relation.field)
        for member in (full_profile, full_profile.auth_user)
        for relation in member._meta.get_fields(include_hidden=True)
        if relation.auto_created and relation.is_relation
        if not relation.related_model._base_manager.filter(**{relation.field.name: member})
    ]

    assert empty_relations == []


def test_no_model_keeps_anything_of_the_member(api_client, full_profile):
    identifiers = list_identifiers(full_profile)
    assert {"accounts.User", "moderation.Report"} <= find_models_containing(identifiers)

    delete_account(api_client, full_profile)

    assert find_models_containing(identifiers) == set()


def test_storage_keeps_no_file_of_the_member(api_client, full_profile, media_root):
    assert {path.suffix for path in list_stored_files(media_root)} == {".jpg", ".zip"}

    delete_account(api_client, full_profile)

    assert list_stored_files(media_root) == []


def test_hashed_records_are_deleted(api_client, anonymous_client, full_profile):
    anonymous_client.post("/auth/email/request", {"email": full_profile.auth_user.email})
    reset_rate_limit(REQUESTS_PER_IP, "127.0.0.1")

    delete_account(api_client, full_profile)

    assert (SignInCode.objects.count(), RateLimitCounter.objects.count()) == (0, 0)


def test_other_members_keep_their_photos(api_client, profile, create_client):
    photo = PhotoFactory(visit__cafe=CafeFactory(added_by=profile))

    delete_account(api_client, profile)

    assert create_client(photo.visit.profile).get(f"/photos/{photo.storage_key}").content == b"full"


def test_private_cafe_with_a_visit_is_deleted(api_client, profile):
    VisitFactory(profile=profile, cafe=CafeFactory(private_to=profile), visibility="private")

    delete_account(api_client, profile)

    assert Cafe.objects.count() == 0


def test_cafe_stats_are_recomputed(api_client, profile, create_client):
    cafe = VisitFactory(profile=profile, would_go_back=False).cafe
    VisitFactory.create_batch(3, cafe=cafe, would_go_back=True)

    delete_account(api_client, profile)

    stats = create_client(ProfileFactory()).get(f"/cafes/{cafe.id}/stats").json()
    assert (stats["visitorCount"], stats["goBackPct"]) == (3, 100)


def test_followers_get_a_refetch_event(api_client, profile, published_events):
    follower = FollowFactory(followee=profile).follower

    delete_account(api_client, profile)

    assert published_events == [(follower.id, "people")]


def test_other_devices_get_account_deleted(api_client, anonymous_client, profile):
    refresh_token = issue_tokens(create_session(profile)).refresh_token
    delete_account(api_client, profile)

    response = anonymous_client.post("/auth/refresh", {"refreshToken": refresh_token})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


@pytest.mark.parametrize("query", ["", "?handle=", "?handle=somebody_else"])
def test_deletion_requires_the_own_handle(api_client, query):
    response = api_client.delete(f"/me{query}")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["handle"])
    assert User.objects.count() == 1


def test_handle_is_normalized(create_client):
    client = create_client(ProfileFactory(handle="mara"))

    assert client.delete("/me?handle=@Mara%20").status_code == 204


def test_account_without_a_handle_can_be_deleted(create_client):
    assert create_client(ProfileFactory(is_new=True)).delete("/me").status_code == 204


def test_concurrent_writes_leave_nothing(run_concurrently, create_client, media_root):
    profile, other_visit = ProfileFactory(), VisitFactory()
    visit_fields = {"cupScore": 4, "roomScore": 4, "wouldGoBack": True, "visibility": "public"}
    new_visit = {"id": uuid4(), "cafeId": other_visit.cafe_id, "visitedOn": "2024-05-01"}
    requests = [
        partial(delete_account, create_client(profile), profile),
        partial(create_client(profile).post, "/visits", new_visit | visit_fields),
        partial(create_client(profile).put, f"/visits/{other_visit.id}/like"),
        partial(create_client(profile).post, "/exports"),
        partial(create_client(other_visit.profile).put, f"/follows/{profile.id}"),
    ]
    identifiers = list_identifiers(profile)

    deletion, *writes = run_concurrently(requests)

    assert deletion.status_code == 204
    assert max(write.status_code for write in writes) < 500
    assert (find_models_containing(identifiers), list_stored_files(media_root)) == (set(), [])


def test_command_deletes_by_email(db):
    ProfileFactory(auth_user__email="mara@example.com")

    call_command("delete_account", " Mara@Example.com")

    assert Profile.objects.count() == 0


def test_command_names_an_unknown_email(db):
    with pytest.raises(CommandError, match="No account has the address nobody@example"):
        call_command("delete_account", "nobody@example.com")
