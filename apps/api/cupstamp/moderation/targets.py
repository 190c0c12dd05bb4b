"""What can be reported, for which reasons, and what a report keeps of it."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.shortcuts import get_object_or_404

from cupstamp.cafes.models import Cafe
from cupstamp.interactions.selectors import list_visible_comments
from cupstamp.moderation.models import ReportReason, TargetType
from cupstamp.social.selectors import get_visible_profile
from cupstamp.visits.models import Photo
from cupstamp.visits.selectors import get_visible_visit

CONDUCT_REASONS = {ReportReason.SPAM, ReportReason.OFFENSIVE, ReportReason.OTHER}
VISIT_REASONS = {*CONDUCT_REASONS, ReportReason.NOT_A_VISIT}
CAFE_REASONS = {*CONDUCT_REASONS, ReportReason.CLOSED, ReportReason.DUPLICATE, ReportReason.WRONG}

REASONS_BY_TARGET_TYPE: dict[str, set[ReportReason]] = {
    TargetType.VISIT: VISIT_REASONS,
    TargetType.PHOTO: VISIT_REASONS,
    TargetType.COMMENT: CONDUCT_REASONS,
    TargetType.PROFILE: CONDUCT_REASONS,
    TargetType.CAFE: CAFE_REASONS,
}


@dataclass(frozen=True)
class ReportTarget:
    """The values of the `Report` fields that describe its target."""

    reported_text: str = ""
    author_id: UUID | None = None
    visit_id: UUID | None = None
    photo_id: UUID | None = None
    comment_id: UUID | None = None
    cafe_id: UUID | None = None


def get_report_target(reporter_id: UUID, target_type: str, target_id: UUID) -> ReportTarget:
    """Raise the same 404 whether the target is missing or not visible to `reporter_id`."""
    loaders: dict[str, Callable[[UUID, UUID], ReportTarget]] = {
        TargetType.VISIT: _load_visit,
        TargetType.PHOTO: _load_photo,
        TargetType.COMMENT: _load_comment,
        TargetType.PROFILE: _load_profile,
        TargetType.CAFE: _load_cafe,
    }
    return loaders[target_type](reporter_id, target_id)


def _load_visit(reporter_id: UUID, visit_id: UUID) -> ReportTarget:
    visit = get_visible_visit(reporter_id, visit_id)
    answer = "would go back" if visit.would_go_back else "would not go back"
    scores = f"Cup {visit.cup_score}, room {visit.room_score}, {answer}"
    return ReportTarget(
        reported_text="\n".join(filter(None, [visit.drink, scores, visit.note])),
        author_id=visit.profile_id,
        visit_id=visit.id,
        cafe_id=visit.cafe_id,
    )


def _load_photo(reporter_id: UUID, photo_id: UUID) -> ReportTarget:
    photos = Photo.objects.visible_to(reporter_id).select_related("visit")
    photo = get_object_or_404(photos, id=photo_id)
    return ReportTarget(author_id=photo.visit.profile_id, photo_id=photo.id)


def _load_comment(reporter_id: UUID, comment_id: UUID) -> ReportTarget:
    comment = get_object_or_404(list_visible_comments(reporter_id), id=comment_id)
    return ReportTarget(comment.text, author_id=comment.profile_id, comment_id=comment.id)


def _load_profile(reporter_id: UUID, profile_id: UUID) -> ReportTarget:
    profile = get_visible_profile(reporter_id, profile_id)
    reported_text = f"Reported as {profile.display_name} (@{profile.handle})"
    return ReportTarget(reported_text, author_id=profile.id)


def _load_cafe(reporter_id: UUID, cafe_id: UUID) -> ReportTarget:
    cafe = get_object_or_404(Cafe.objects.visible_to(reporter_id), id=cafe_id)
    return ReportTarget(cafe_id=cafe.id)
