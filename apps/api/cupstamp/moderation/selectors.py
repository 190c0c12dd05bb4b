from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from cupstamp.cafes.models import Cafe
from cupstamp.core.pagination import Page, paginate_queryset
from cupstamp.moderation.models import IS_OPEN, Report
from cupstamp.visits.models import Photo
from cupstamp.visits.selectors import build_photo_rows

OLDEST_FIRST = ["created_at", "id"]


@dataclass(frozen=True)
class ReasonCount:
    reason: str
    report_count: int


@dataclass(frozen=True)
class ReportGroup:
    """The open reports on one target."""

    oldest_report: Report
    reasons: list[ReasonCount]
    reported_texts: list[str]
    details: list[str]


def get_report_group_page(cursor: str | None) -> Page[ReportGroup]:
    """Return the targets that have waited longest first."""
    open_reports = Report.objects.filter(IS_OPEN)
    oldest_ids = open_reports.order_by("target_id", "target_type", *OLDEST_FIRST).distinct(
        "target_id", "target_type"
    )
    is_of_target = Q(id=OuterRef("photo_id")) | Q(visit=OuterRef("visit_id"))
    oldest_reports = (
        open_reports.filter(id__in=oldest_ids.values("id"))
        .select_related("author", "cafe")
        .annotate(photo_rows=build_photo_rows(_list_reported_photos().filter(is_of_target)))
    )
    page = paginate_queryset(oldest_reports, OLDEST_FIRST, cursor)

    reports_by_target = defaultdict(list)
    target_ids = [report.target_id for report in page.results]
    for report in open_reports.filter(target_id__in=target_ids).order_by(*OLDEST_FIRST):
        reports_by_target[report.target_type, report.target_id].append(report)
    groups = [
        _build_group(report, reports_by_target[report.target_type, report.target_id])
        for report in page.results
    ]
    return Page(groups, page.next)


def get_reported_photo(storage_key: UUID) -> Photo:
    """A moderator's access to the photo ends when the report is settled."""
    return get_object_or_404(_list_reported_photos(), storage_key=storage_key)


def get_correctable_cafe(moderator_id: UUID, cafe_id: UUID) -> Cafe:
    """Another member's private café is correctable only while that member's report is open."""
    is_reported = Exists(Report.objects.filter(IS_OPEN, cafe=OuterRef("id")))
    cafes = Cafe.objects.visible_to(moderator_id) | Cafe.objects.filter(is_reported)
    return get_object_or_404(cafes, id=cafe_id)


def _list_reported_photos() -> QuerySet[Photo]:
    """Keep the photos with an open report, and those that a visit had when it was reported."""
    is_on_photo = Q(photo=OuterRef("id"))
    is_on_visit = Q(visit=OuterRef("visit_id"), created_at__gte=OuterRef("created_at"))
    open_reports = Report.objects.filter(IS_OPEN, is_on_photo | is_on_visit)
    return Photo.objects.filter(Exists(open_reports), hidden=False)


def _build_group(oldest_report: Report, reports: list[Report]) -> ReportGroup:
    reason_counts = Counter(report.reason for report in reports)
    reported_texts = [report.reported_text for report in reports if report.reported_text]
    return ReportGroup(
        oldest_report=oldest_report,
        reasons=[ReasonCount(reason, count) for reason, count in reason_counts.most_common()],
        reported_texts=list(dict.fromkeys(reported_texts)),
        details=list(dict.fromkeys(report.details for report in reports if report.details)),
    )
