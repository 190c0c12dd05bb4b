from collections.abc import Sequence
from uuid import UUID

from cupstamp.account_data.imports.indexes import PositionIndex
from cupstamp.account_data.imports.match_rules import SAME_NAME_METERS
from cupstamp.account_data.imports.names import parse_name
from cupstamp.account_data.imports.rows import InvalidFileError, SourceRow

SAMPLE_ROW_COUNT = 25
# Where latitude and longitude are nearly equal, both orders find the same café.
MIN_DIFFERENCE_DEGREES = 0.01


def validate_coordinate_order(profile_id: UUID, rows: Sequence[SourceRow]) -> None:
    """Reject a file with a row whose café lies at the row's longitude and latitude."""
    swapped_rows = [
        (row.number, row.name, (row.lng, row.lat))
        for row in rows
        if row.name and row.lat and row.lng and abs(row.lat - row.lng) > MIN_DIFFERENCE_DEGREES
    ][:SAMPLE_ROW_COUNT]
    index = PositionIndex(profile_id, [position for *_, position in swapped_rows], SAME_NAME_METERS)
    for number, name, position in swapped_rows:
        if any(parse_name(name).is_same(cafe.name) for cafe in index.measure_nearby(*position)):
            raise InvalidFileError(
                f"Latitude and longitude are swapped in row {number} (“{name}”). "
                "Swap them back in your file and try again."
            )
