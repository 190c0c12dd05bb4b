from collections.abc import Callable, Mapping
from dataclasses import asdict
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from cupstamp.accounts.models import Profile
from cupstamp.accounts.services import suspend_profile
from cupstamp.cafes.models import Cafe
from cupstamp.cafes.services import correct_cafe
from cupstamp.core.errors import ConflictError
from cupstamp.interactions.services import hide_comment
from cupstamp.moderation.models import IS_OPEN, ModerationAction, Report, ReportStatus, TargetType
from cupstamp.moderation.selectors import get_correctable_cafe
from cupstamp.moderation.targets import get_report_target
from cupstamp.visits.corrections import propagate_cafe_correction
from cupstamp.visits.photos.services import hide_photo
from cupstamp.visits.services import hide_visit
from cupstamp.visits.stats.services import recompute_visited_cafe_stats


class ReportSettledError(ConflictError):
    default_code = "report_settled"
    default_detail = "Another moderator has already settled this report."


def create_report(
    *, reporter_id: UUID, target_type: str, target_id: UUID, reason: str, details: str | None
) -> tuple[Report, bool]:
    """Return the report and whether it was created. A second report replaces the open one."""
    target = get_report_target(reporter_id, target_type, target_id)
    if target.author_id == reporter_id:
        raise ValidationError({"target_id": "You can’t report yourself or what you posted."})
    return Report.objects.update_or_create(
        reporter_id=reporter_id,
        target_type=target_type,
        target_id=target_id,
        status=ReportStatus.OPEN,
        defaults={"reason": reason, "details": details, **asdict(target)},
    )


def hide_reported_content(moderator_id: UUID, report_id: UUID) -> None:
    _settle_report(moderator_id, report_id, ReportStatus.HIDDEN, _hide_target)


def suspend_reported_author(moderator_id: UUID, report_id: UUID) -> None:
    _settle_report(moderator_id, report_id, ReportStatus.SUSPENDED, _suspend_author)


def dismiss_report(moderator_id: UUID, report_id: UUID) -> None:
    _settle_report(moderator_id, report_id, ReportStatus.DISMISSED)


@transaction.atomic
def apply_cafe_correction(
    moderator_id: UUID, cafe_id: UUID, corrections: Mapping[str, object]
) -> Cafe:
    """Correct or close the café, and settle its open reports."""
    cafe = correct_cafe(get_correctable_cafe(moderator_id, cafe_id).id, corrections)
    propagate_cafe_correction(cafe)
    action = ModerationAction.objects.create(
        moderator_id=moderator_id,
        outcome=ReportStatus.CORRECTED,
        target_type=TargetType.CAFE,
        target_id=cafe.id,
    )
    _settle_open_reports(action)
    return cafe


@transaction.atomic
def lift_suspension(profile_id: UUID) -> None:
    Profile.objects.filter(id=profile_id).update(suspended_at=None)
    recompute_visited_cafe_stats(profile_id)


@transaction.atomic
def _settle_report(
    moderator_id: UUID,
    report_id: UUID,
    outcome: ReportStatus,
    apply_outcome: Callable[[Report], None] | None = None,
) -> None:
    """Settle every open report on the target. Repeating the same `outcome` changes nothing."""
    # In one query, because the author may delete the target before a second one.
    reports = Report.objects.select_related("author", "visit", "photo__visit", "comment__visit")
    report = get_object_or_404(reports, id=report_id)
    if report.status == outcome:
        return
    if report.status != ReportStatus.OPEN:
        raise ReportSettledError
    # Applied first because profiles and cafés must be locked before any other row.
    if apply_outcome is not None:
        apply_outcome(report)
    action = ModerationAction.objects.create(
        moderator_id=moderator_id,
        outcome=outcome,
        target_type=report.target_type,
        target_id=report.target_id,
        author_id=report.author_id,
    )
    if _settle_open_reports(action) == 0:
        raise ReportSettledError


def _settle_open_reports(action: ModerationAction) -> int:
    """Return the number of reports that were still open."""
    reports = Report.objects.filter(
        IS_OPEN, target_type=action.target_type, target_id=action.target_id
    )
    return reports.update(status=action.outcome)


def _hide_target(report: Report) -> None:
    if report.visit is not None:
        hide_visit(report.visit)
    elif report.photo is not None:
        hide_photo(report.photo)
    elif report.comment is not None:
        hide_comment(report.comment)
    else:
        raise ValidationError({"report_id": "Only a visit, photo or comment can be hidden."})


def _suspend_author(report: Report) -> None:
    if report.author is None:
        raise ValidationError({"report_id": "A café has no author to suspend."})
    if report.author.is_moderator:
        raise ValidationError({"report_id": "A moderator can’t be suspended."})
    suspend_profile(report.author.id)
    recompute_visited_cafe_stats(report.author.id)
