from uuid import uuid4

import pytest

from cupstamp.account_data.tests.helpers import build_csv, import_file
from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.interactions.tests.factories import CommentFactory, LikeFactory
from cupstamp.moderation.models import ModerationAction
from cupstamp.moderation.tests.factories import file_report
from cupstamp.social.tests.factories import BlockFactory, FollowFactory, NotificationFactory
from cupstamp.visits.tests.factories import PhotoFactory, VisitFactory


@pytest.fixture
def full_profile(profile, api_client):
    """Give `profile` a row in every relation that points to a profile."""
    friend = ProfileFactory(handle="friend")
    visit = VisitFactory(profile=profile, cafe=CafeFactory(added_by=profile))
    friend_visit = VisitFactory(profile=friend, cafe=visit.cafe)
    photo = PhotoFactory(visit=visit)

    for actor, other_visit in ((profile, friend_visit), (friend, visit)):
        other = other_visit.profile
        FollowFactory(follower=actor, followee=other)
        NotificationFactory(actor=actor, recipient=other)
        LikeFactory(profile=actor, visit=other_visit)
        file_report(CommentFactory(profile=actor, visit=other_visit), reporter=other)
        ModerationAction.objects.create(
            moderator=actor,
            author=other,
            outcome="dismissed",
            target_type="profile",
            target_id=other.id,
        )
    for target in (profile, visit, photo):
        file_report(target, reporter=friend)
    BlockFactory(blocker=profile)
    BlockFactory(blocked=profile)

    import_file(api_client, build_csv("Kitchen Table Roasters"))
    api_client.post("/exports")
    api_client.post("/realtime/tickets")
    api_client.delete(f"/visits/{uuid4()}")
    api_client.delete(f"/comments/{CommentFactory(profile=profile, visit=friend_visit).id}")
    return profile
