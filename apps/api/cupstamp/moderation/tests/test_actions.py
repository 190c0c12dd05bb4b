from functools import partial

import pytest
from django.core.management import CommandError, call_command

from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.interactions.tests.factories import CommentFactory
from cupstamp.moderation.models import ModerationAction, Report
from cupstamp.moderation.tests.factories import file_report
from cupstamp.social.tests.factories import NotificationFactory
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory

OUTCOMES = {"hide": "hidden", "dismiss": "dismissed", "suspend": "suspended"}


def get_visitor_count(client, cafe):
    return client.get(f"/cafes/{cafe.id}/stats").json()["visitorCount"]


@pytest.mark.parametrize("action", OUTCOMES)
def test_action_settles_all_reports_on_the_target_and_no_other(moderator_client, action):
    visit = VisitFactory()
    file_report(visit)
    other_report = file_report(VisitFactory())

    moderator_client.post(f"/reports/{file_report(visit).id}/{action}")

    assert list(Report.objects.filter(status="open")) == [other_report]


@pytest.mark.parametrize(("action", "outcome"), OUTCOMES.items())
def test_action_records_who_took_it(moderator_client, moderator, action, outcome):
    visit = VisitFactory()

    moderator_client.post(f"/reports/{file_report(visit).id}/{action}")

    record = ModerationAction.objects.get()
    assert (record.moderator, record.outcome, record.target_id) == (moderator, outcome, visit.id)


@pytest.mark.parametrize("action", OUTCOMES)
def test_action_is_idempotent(moderator_client, action):
    path = f"/reports/{file_report(VisitFactory()).id}/{action}"
    moderator_client.post(path)

    response = moderator_client.post(path)

    assert response.status_code == 204
    assert ModerationAction.objects.count() == 1


def test_settled_report_rejects_a_different_action(moderator_client):
    report = file_report(VisitFactory())
    moderator_client.post(f"/reports/{report.id}/dismiss")

    response = moderator_client.post(f"/reports/{report.id}/hide")

    assert response.json()["code"] == "report_settled"


def test_only_one_of_two_concurrent_decisions_applies(run_concurrently, create_client, moderator):
    path = f"/reports/{file_report(VisitFactory()).id}"
    hide = partial(create_client(moderator).post, f"{path}/hide")
    dismiss = partial(create_client(moderator).post, f"{path}/dismiss")

    responses = run_concurrently([hide, dismiss])

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(
    ("action", "expected_count"), [("hide", 0), ("suspend", 0), ("dismiss", 1)]
)
def test_only_a_dismissed_visit_stays_in_feed_and_stats(moderator_client, action, expected_count):
    visit = VisitFactory()

    moderator_client.post(f"/reports/{file_report(visit).id}/{action}")

    assert len(moderator_client.get("/feeds/community").json()["results"]) == expected_count
    assert get_visitor_count(moderator_client, visit.cafe) == expected_count


def test_hidden_photo_leaves_the_feed_and_its_visit_stays(moderator_client):
    moderator_client.post(f"/reports/{file_report(PhotoFactory()).id}/hide")

    rows = moderator_client.get("/feeds/community").json()["results"]
    assert [row["photos"] for row in rows] == [[]]


def test_hidden_comment_leaves_the_visit_and_the_activity(api_client, moderator_client, profile):
    comment = CommentFactory(visit__profile=profile)
    NotificationFactory(recipient=profile, kind="comment", comment=comment)

    moderator_client.post(f"/reports/{file_report(comment).id}/hide")

    assert api_client.get(f"/visits/{comment.visit_id}/comments").json()["results"] == []
    assert api_client.get("/activity").json()["results"] == []


@pytest.mark.parametrize(
    ("target_factory", "action"),
    [(ProfileFactory, "hide"), (CafeFactory, "hide"), (CafeFactory, "suspend")],
)
def test_action_that_does_not_fit_the_target_is_rejected(moderator_client, target_factory, action):
    report = file_report(target_factory())

    assert moderator_client.post(f"/reports/{report.id}/{action}").status_code == 400


def test_suspension_ends_the_members_access_at_once(api_client, moderator_client, profile):
    moderator_client.post(f"/reports/{file_report(profile).id}/suspend")

    assert api_client.get("/feeds/community").status_code == 401


def test_moderator_cannot_be_suspended(moderator_client):
    report = file_report(ProfileFactory(is_moderator=True))

    response = moderator_client.post(f"/reports/{report.id}/suspend")

    assert response.json()["message"] == "A moderator can’t be suspended."


def test_lifting_a_suspension_restores_the_stats(api_client):
    visit = VisitFactory(profile=ProfileFactory(handle="mara", is_suspended=True))

    call_command("lift_suspension", "@Mara")

    assert get_visitor_count(api_client, visit.cafe) == 1


def test_lifting_a_suspension_needs_a_suspended_member(db):
    ProfileFactory(handle="mara")

    with pytest.raises(CommandError, match="No suspended member has the handle 'mara'"):
        call_command("lift_suspension", "mara")
