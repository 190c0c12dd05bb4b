from dataclasses import dataclass

from cupstamp.account_data.imports.duplicates import find_first_row_numbers
from cupstamp.account_data.imports.match_rules import Match
from cupstamp.account_data.imports.rows import SourceRow
from cupstamp.account_data.models import ImportJob, ImportStatus
from cupstamp.cafes.models import Cafe, City


@dataclass(frozen=True)
class ReviewRow:
    source: SourceRow
    match: Match
    cafe: Cafe | None
    new_cafe_key: int | None


def list_source_rows(job: ImportJob) -> list[SourceRow]:
    return [SourceRow(**values) for values in job.rows]


def list_matched_rows(job: ImportJob) -> list[tuple[SourceRow, Match]]:
    matches = [Match(**values) for values in job.matches]
    return list(zip(list_source_rows(job), matches, strict=True))


def get_new_cafe_keys(matched_rows: list[tuple[SourceRow, Match]]) -> dict[int, int]:
    """Map the numbers of the unmatched rows to keys. Rows with one key would add one café."""
    return find_first_row_numbers(row for row, match in matched_rows if match.cafe_id is None)


def get_review(job: ImportJob) -> dict[str, object]:
    """Return the job with its cities and, while it is ready, its rows and their cafés."""
    matched_rows = list_matched_rows(job) if job.status == ImportStatus.READY else []
    matched_ids = {match.cafe_id for _, match in matched_rows if match.cafe_id}
    candidate_ids = {cafe_id for _, match in matched_rows for cafe_id in match.candidate_ids}
    cafes = Cafe.objects.visible_to(job.profile_id).filter(id__in=matched_ids | candidate_ids)
    cafes_by_id: dict[str | None, Cafe] = {str(cafe.id): cafe for cafe in cafes}
    new_cafe_keys = get_new_cafe_keys(matched_rows)
    return {
        "id": job.id,
        "status": job.status,
        "file_name": job.file_name,
        "processed_count": job.processed_count,
        "total_count": job.total_count,
        "saved_count": job.saved_count,
        "cities": City.objects.filter(id__in=job.city_ids).order_by("name"),
        "rows": [
            ReviewRow(row, match, cafes_by_id.get(match.cafe_id), new_cafe_keys.get(row.number))
            for row, match in matched_rows
        ],
        "candidates": [cafe for cafe_id, cafe in cafes_by_id.items() if cafe_id in candidate_ids],
    }
