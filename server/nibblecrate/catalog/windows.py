"""The periods in which limited badges can be awarded."""

import calendar
from datetime import UTC, date, datetime, time
from typing import Any, NamedTuple

from sqlalchemy import Row

from nibblecrate.catalog.models import Badge


class Window(NamedTuple):
    """Both bounds are inclusive."""

    available_from: datetime
    available_to: datetime


def resolve_month_day(month_day: str, *, year: int) -> date:
    """Return the date of `month_day` (MM-DD) in `year`. 02-29 is the last day of February in any year."""
    month, day = map(int, month_day.split("-"))
    _, day_count = calendar.monthrange(year, month)
    return date(year, month, min(day, day_count))


def get_yearly_window(*, window_start: str, window_end: str, utc_date: date) -> Window:
    """Return the occurrence that contains `utc_date`, or else the next one. It consists of whole UTC days."""
    has_ended = resolve_month_day(window_end, year=utc_date.year) < utc_date
    end_year = utc_date.year + 1 if has_ended else utc_date.year
    start_year = end_year - 1 if window_start > window_end else end_year
    return Window(
        datetime.combine(resolve_month_day(window_start, year=start_year), time.min, UTC),
        datetime.combine(resolve_month_day(window_end, year=end_year), time.max, UTC),
    )


def get_window(badge: Badge | Row[*tuple[Any, ...]], *, utc_date: date) -> Window | None:
    """Return the window of `badge` that applies on `utc_date`, or None when the badge is not limited."""
    if badge.available_from and badge.available_to:
        return Window(badge.available_from, badge.available_to)
    if badge.window_start and badge.window_end:
        return get_yearly_window(window_start=badge.window_start, window_end=badge.window_end, utc_date=utc_date)
    return None
