"""Reads an OpenStreetMap `opening_hours` value as a person reads the sign on the door.

On a sign, a span belongs to the day on which it starts. The opening_hours library instead lets
the next day's rule cut or inherit the part after midnight. So each value is rewritten into two
in which no span crosses midnight: one keeps the parts before midnight, the other moves the parts
after midnight back to the day on which they start.
"""

import re
import unicodedata
from collections.abc import Iterable
from datetime import datetime, time, timedelta
from typing import NamedTuple

import opening_hours
from opening_hours import OpeningHours, State

ONE_DAY = timedelta(days=1)
MINUTES_PER_DAY = 24 * 60
TIME_SPAN_PATTERN = re.compile(r"(\d{1,2}):(\d\d)-(\d{1,2}):(\d\d)\+?")
DASH_PATTERN = re.compile(r"(?<=\w) ?[-~\N{EN DASH}\N{WAVE DASH}] ?(?!\d+ day)")
RULE_COMMA_PATTERN = re.compile(r'(:\d\d\+?|off|closed|open|"),(?!\d{1,2}:)')
# Open ends, sun events and fallback rules state no times that could be shown as certain.
INDEFINITE_SYNTAX_PATTERN = re.compile(r"\d:\d\d|sunrise|sunset|dawn|dusk|unknown|\|\|")
# `PH Mo-Fr` means holidays that fall on those days, but the library applies it to every week.
HOLIDAY_ON_WEEKDAY_PATTERN = re.compile(r"\b[PS]H (Mo|Tu|We|Th|Fr|Sa|Su)")
COMMENT_PATTERN = re.compile(r'"[^"]*"')
# The syntax has no empty span, so this one represents "nothing after midnight".
SENTINEL_SPAN = "23:59-24:00"


class OpenInterval(NamedTuple):
    opens_at: datetime
    closes_at: datetime


def evaluate_hours(
    hours_text: str, country_code: str, start: datetime, end: datetime
) -> list[OpenInterval] | None:
    """Return the intervals that overlap two naive local midnights, or None if they are unknown."""
    expression = _normalize_expression(hours_text)
    if not _has_definite_times(expression):
        return None

    day_expression = TIME_SPAN_PATTERN.sub(_keep_part_before_midnight, expression)
    night_expression = TIME_SPAN_PATTERN.sub(_keep_part_after_midnight, expression)
    intervals = _list_open_intervals(day_expression, country_code, start - ONE_DAY, end)
    for opens_at, closes_at in _list_open_intervals(
        night_expression, country_code, start - ONE_DAY, end
    ):
        midnight = datetime.combine(closes_at, time.min)
        if midnight - opens_at >= ONE_DAY:
            # Only a rule without times, such as `Su "by appointment"`, covers a whole day here.
            return None
        if closes_at > midnight:
            intervals.append(OpenInterval(midnight + ONE_DAY, closes_at + ONE_DAY))
    return [interval for interval in _merge_intervals(intervals) if interval.closes_at > start]


def _normalize_expression(hours_text: str) -> str:
    """Correct the punctuation mistakes that have only one reading."""
    expression = " ".join(unicodedata.normalize("NFKC", hours_text).split()).rstrip("; ")
    expression = DASH_PATTERN.sub("-", expression).replace("24/7", "00:00-24:00")
    # To the library, a comma starts a new rule exactly when a space follows, so it would read
    # `Sa, Su 10:00-18:00` as open for all of Saturday.
    return RULE_COMMA_PATTERN.sub(r"\1, ", re.sub(" ?, ?", ",", expression))


def _has_definite_times(expression: str) -> bool:
    remainder, span_count = TIME_SPAN_PATTERN.subn("", COMMENT_PATTERN.sub("", expression))
    return (
        span_count > 0
        and not INDEFINITE_SYNTAX_PATTERN.search(remainder)
        and not HOLIDAY_ON_WEEKDAY_PATTERN.search(expression)
        and opening_hours.validate(expression)
    )


def _count_minutes_after_midnight(span: re.Match[str]) -> int:
    """Return a negative count for a span that ends before midnight."""
    start_hour, start_minute, end_hour, end_minute = map(int, span.groups())
    start, end = start_hour * 60 + start_minute, end_hour * 60 + end_minute
    return end if end <= start else end - MINUTES_PER_DAY


def _keep_part_before_midnight(span: re.Match[str]) -> str:
    end = f"{span[3]}:{span[4]}" if _count_minutes_after_midnight(span) < 0 else "24:00"
    return f"{span[1]}:{span[2]}-{end}"


def _keep_part_after_midnight(span: re.Match[str]) -> str:
    minutes = _count_minutes_after_midnight(span)
    return f"00:00-{minutes // 60:02}:{minutes % 60:02}" if minutes > 0 else SENTINEL_SPAN


def _list_open_intervals(
    expression: str, country_code: str, start: datetime, end: datetime
) -> list[OpenInterval]:
    try:
        hours = OpeningHours(expression, country=country_code)
    # The library's type stubs omit its exceptions.
    except opening_hours.UnknownCountryError:  # type: ignore[attr-defined]
        hours = OpeningHours(expression)
    return [
        OpenInterval(opens_at, closes_at)
        for opens_at, closes_at, state, _comment in hours.intervals(start, end)
        if state == State.OPEN
    ]


def _merge_intervals(intervals: Iterable[OpenInterval]) -> list[OpenInterval]:
    merged: list[OpenInterval] = []
    for interval in sorted(intervals):
        if merged and interval.opens_at <= merged[-1].closes_at:
            closes_at = max(merged[-1].closes_at, interval.closes_at)
            merged[-1] = OpenInterval(merged[-1].opens_at, closes_at)
        else:
            merged.append(interval)
    return merged
