from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from cupstamp.cafes.hours_syntax import OpenInterval, evaluate_hours
from cupstamp.cafes.models import Cafe

DEFAULT_DAY_COUNT = 14
SCHEDULE_CACHE_SIZE = 4096


@dataclass(frozen=True, eq=False)
class Schedule:
    """`open_intervals` is None when the hours are missing or cannot be evaluated."""

    open_intervals: tuple[OpenInterval, ...] | None
    valid_until: datetime


def get_schedule(cafe: Cafe, now: datetime, day_count: int = DEFAULT_DAY_COUNT) -> Schedule:
    """Return the intervals that overlap day_count days from the café's last local midnight."""
    today = now.astimezone(ZoneInfo(cafe.time_zone)).date()
    return _build_schedule(cafe.hours_text, cafe.country_code, cafe.time_zone, today, day_count)


def is_open_at(cafe: Cafe, now: datetime) -> bool:
    """Return False for unknown hours too."""
    intervals = get_schedule(cafe, now, day_count=1).open_intervals or ()
    return any(opens_at <= now < closes_at for opens_at, closes_at in intervals)


# Many cafés of a city have the same hours, and a schedule holds for a whole day.
@lru_cache(maxsize=SCHEDULE_CACHE_SIZE)
def _build_schedule(
    hours_text: str, country_code: str, time_zone: str, first_day: date, day_count: int
) -> Schedule:
    zone = ZoneInfo(time_zone)
    start = datetime.combine(first_day, time.min)
    end = start + timedelta(days=day_count)
    wall_clock_intervals = evaluate_hours(hours_text, country_code, start, end)
    if wall_clock_intervals is None:
        return Schedule(None, _attach_zone(end, zone))
    intervals = tuple(
        OpenInterval(_attach_zone(opens_at, zone), _attach_zone(closes_at, zone))
        for opens_at, closes_at in wall_clock_intervals
    )
    return Schedule(intervals, _attach_zone(end, zone))


def _attach_zone(wall_clock_time: datetime, zone: ZoneInfo) -> datetime:
    # The round trip through UTC moves a time that daylight saving skips to one that exists.
    return wall_clock_time.replace(tzinfo=zone).astimezone(UTC).astimezone(zone)
