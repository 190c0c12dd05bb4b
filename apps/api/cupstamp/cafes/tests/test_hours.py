from datetime import datetime

import pytest

from cupstamp.cafes.hours import get_schedule, is_open_at
from cupstamp.cafes.serializers import CafeWithHoursSerializer
from cupstamp.cafes.tests.factories import CafeFactory

SATURDAY_NOON = datetime.fromisoformat("2027-01-16T12:00+02:00")


def format_intervals(hours_text, now=SATURDAY_NOON, **cafe_fields):
    """Return the intervals of three days as text, or None."""
    cafe = CafeFactory.build(hours_text=hours_text, **cafe_fields)
    intervals = get_schedule(cafe, now, day_count=3).open_intervals
    if intervals is None:
        return None
    return [f"{opens_at:%a %H:%M} to {closes_at:%a %H:%M}" for opens_at, closes_at in intervals]


def test_span_past_midnight_is_not_cut_by_the_next_days_rule():
    assert format_intervals("Fr-Sa 10:00-02:00; Su-Th 10:00-22:00") == [
        "Fri 10:00 to Sat 02:00",
        "Sat 10:00 to Sun 02:00",
        "Sun 10:00 to Sun 22:00",
        "Mon 10:00 to Mon 22:00",
    ]


def test_overridden_span_does_not_continue_past_midnight():
    assert format_intervals("Mo-Su 10:00-02:00; Su 10:00-24:00") == [
        "Fri 10:00 to Sat 02:00",
        "Sat 10:00 to Sun 02:00",
        "Sun 10:00 to Mon 00:00",
        "Mon 10:00 to Tue 02:00",
    ]


@pytest.mark.parametrize("hours_text", ["Sa 18:00-02:00; Su off", "Sa 18:00-26:00; Su off"])
def test_span_continues_into_a_closed_day(hours_text):
    assert format_intervals(hours_text) == ["Sat 18:00 to Sun 02:00"]


@pytest.mark.parametrize("hours_text", ["24/7", "Mo-Su 00:00-24:00", "Mo-Su 00:00-00:00"])
def test_continuous_opening_is_one_interval(hours_text):
    assert format_intervals(hours_text) == ["Fri 00:00 to Tue 00:00"]


@pytest.mark.parametrize(
    "hours_text",
    [
        "Sa, Su 09:00-17:00",
        "Sa 09:00-17:00,Su 09:00-17:00",
        "Sa - Su 9:00 - 17:00",
        "Sa-Su 09:00–17:00;",
        "Sa-Su 09：00~17：00",
        'Sa-Su 09:00-17:00 "last order 16:30"',
    ],
)
def test_punctuation_variants_give_the_same_intervals(hours_text):
    assert format_intervals(hours_text) == ["Sat 09:00 to Sat 17:00", "Sun 09:00 to Sun 17:00"]


def test_second_span_after_a_comma_and_space_applies_to_the_same_days():
    assert format_intervals("Mo 08:00-12:00, 14:00-18:00") == [
        "Mon 08:00 to Mon 12:00",
        "Mon 14:00 to Mon 18:00",
    ]


@pytest.mark.parametrize(
    "hours_text",
    [
        "",
        "10am-6pm",
        '"by appointment"',
        'Mo-Fr 09:00-17:00; Su "by appointment"',
        "Mo-Fr",
        "Sa-Su off",
        "Mo-Su 10:00+",
        "sunrise-sunset",
        "Mo-Fr 14:00-21:30; PH Mo-Fr 14:00-20:00",
    ],
)
def test_hours_without_definite_times_are_unknown(hours_text):
    assert format_intervals(hours_text) is None


def test_seasonal_cafe_has_no_intervals_out_of_season():
    assert format_intervals("May-Sep 09:00-18:00") == []


@pytest.mark.parametrize(
    ("country_code", "expected"), [("FI", []), ("TW", ["Sat 09:00 to Sat 17:00"])]
)
def test_public_holidays_apply_in_countries_with_a_calendar(country_code, expected):
    christmas = datetime.fromisoformat("2027-12-25T12:00+02:00")

    intervals = format_intervals("Sa 09:00-17:00; PH off", christmas, country_code=country_code)

    assert intervals == expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-17T22:59Z", False),
        ("2027-01-17T23:00Z", True),
        ("2027-01-18T16:59Z", True),
        ("2027-01-18T17:00Z", False),
    ],
)
def test_open_status_uses_the_cafes_time_zone(now, expected):
    cafe = CafeFactory.build(hours_text="Mo 08:00-02:00", time_zone="Asia/Tokyo")

    assert is_open_at(cafe, datetime.fromisoformat(now)) is expected


@pytest.mark.parametrize(
    ("now", "hours_text", "opens_at", "closes_at"),
    [
        ("2027-03-27", "Sa 20:00-05:00", "2027-03-27T20:00:00+02:00", "2027-03-28T05:00:00+03:00"),
        ("2027-03-27", "Sa 20:00-03:30", "2027-03-27T20:00:00+02:00", "2027-03-28T04:30:00+03:00"),
        ("2027-10-30", "Sa 20:00-05:00", "2027-10-30T20:00:00+03:00", "2027-10-31T05:00:00+02:00"),
    ],
)
def test_serialized_times_have_the_local_offset_across_daylight_saving(
    time_machine, now, hours_text, opens_at, closes_at
):
    time_machine.move_to(f"{now}T10:00Z")

    data = CafeWithHoursSerializer(CafeFactory.build(hours_text=hours_text)).data

    assert data["openIntervals"][0] == {"opensAt": opens_at, "closesAt": closes_at}


def test_serialized_hours_are_valid_for_14_local_days(time_machine):
    time_machine.move_to("2027-01-15T23:00Z")

    data = CafeWithHoursSerializer(CafeFactory.build()).data

    assert data["hoursValidUntil"] == "2027-01-30T00:00:00+02:00"
