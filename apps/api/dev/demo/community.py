"""Creates the demo members, and their follows, likes, comments and reports."""

from datetime import date, timedelta
from itertools import cycle
from random import Random
from uuid import uuid4

from django.db.models import Model
from django.utils import timezone

from cupstamp.accounts.models import Profile
from cupstamp.accounts.services import get_or_create_profile, update_profile
from cupstamp.interactions.models import Comment
from cupstamp.interactions.services import create_comment, create_like
from cupstamp.moderation.models import ReportReason, TargetType
from cupstamp.moderation.services import create_report
from cupstamp.social.models import Follow, Notification
from cupstamp.social.services import create_follow
from cupstamp.visits.models import Visibility, Visit
from cupstamp.visits.photos.services import add_photo
from cupstamp.visits.services import create_visit
from dev.demo import content
from dev.demo.photos import draw_photo
from dev.demo.visits import list_central_cafes

LIKED_VISIT_COUNT = 24
ACTIVITY_DURATION = timedelta(hours=9)


def create_profile(member: content.DemoMember) -> Profile:
    profile = get_or_create_profile(f"{member.email_name}@example.com")
    return update_profile(
        profile.id,
        display_name=member.display_name,
        handle=member.handle,
        approves_followers=member.approves_followers,
        is_moderator=member.is_moderator,
    )


def create_follows(profiles: dict[str, Profile]) -> None:
    for follower, followees in content.FOLLOWEES_BY_HANDLE.items():
        for followee in followees:
            create_follow(follower_id=profiles[follower].id, followee_id=profiles[followee].id)


def create_follow_request(follower: Profile, followee: Profile) -> None:
    update_profile(followee.id, approves_followers=True)
    create_follow(follower_id=follower.id, followee_id=followee.id)


def create_likes_and_comments(random: Random) -> None:
    """Followers like the latest visits, and one of them comments and gets a reply."""
    visits = Visit.objects.public().order_by("-sequence")[:LIKED_VISIT_COUNT]
    for visit, comment in zip(reversed(visits), cycle(content.COMMENTS)):
        follows = Follow.objects.filter(followee_id=visit.profile_id, is_pending=False)
        follower_ids = list(follows.order_by("created_at").values_list("follower_id", flat=True))
        if not follower_ids:
            continue
        for follower_id in random.sample(follower_ids, k=random.randint(1, len(follower_ids))):
            create_like(follower_id, visit.id)
        for author_id, text in (
            (random.choice(follower_ids), comment),
            (visit.profile_id, content.REPLIES_BY_COMMENT[comment]),
        ):
            create_comment(profile_id=author_id, visit_id=visit.id, comment_id=uuid4(), text=text)


def backdate_activity() -> None:
    """Spread notifications and comments over the last hours, keeping their order."""
    now = timezone.now()
    Follow.objects.update(created_at=now - ACTIVITY_DURATION)
    for model in (Notification, Comment):
        rows: list[Model] = list(model.objects.order_by("-created_at"))
        for index, row in enumerate(rows, start=1):
            age = ACTIVITY_DURATION * index / len(rows)
            model.objects.filter(pk=row.pk).update(created_at=now - age)


def create_reports(spammer: Profile, reporter: Profile, visited_on: date, random: Random) -> None:
    """Create one open report of each target type."""
    cafe = list_central_cafes("DE")[-1]
    visit_id, photo_id, comment_id = uuid4(), uuid4(), uuid4()
    create_visit(
        spammer.id,
        visit_id=visit_id,
        cafe_id=cafe.id,
        visited_on=visited_on,
        cup_score=1,
        room_score=1,
        would_go_back=False,
        note=content.SPAM_TEXT,
        visibility=Visibility.PUBLIC,
    )
    add_photo(spammer.id, visit_id, photo_id, draw_photo(random, has_milk=False))
    create_comment(
        profile_id=spammer.id, visit_id=visit_id, comment_id=comment_id, text=content.SPAM_TEXT
    )
    for target_type, target_id, reason, details in (
        (TargetType.VISIT, visit_id, ReportReason.NOT_A_VISIT, None),
        (TargetType.PHOTO, photo_id, ReportReason.OTHER, "This was not taken at this café."),
        (TargetType.COMMENT, comment_id, ReportReason.SPAM, None),
        (TargetType.PROFILE, spammer.id, ReportReason.SPAM, None),
        (TargetType.CAFE, cafe.id, ReportReason.WRONG, "The hours on the door are different."),
    ):
        create_report(
            reporter_id=reporter.id,
            target_type=target_type,
            target_id=target_id,
            reason=reason,
            details=details,
        )
