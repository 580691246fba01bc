"""The periods in which limited badges can be awarded.

The server does not know a family's time zone, so a yearly window covers its calendar days in every time zone.
"""

import calendar
from datetime import UTC, date, datetime, time
from typing import Any, NamedTuple

from sqlalchemy import Row

from nibblecrate.catalog.models import Badge
from nibblecrate.schemas import MAX_UTC_OFFSET, MIN_UTC_OFFSET


class Window(NamedTuple):
    """Both bounds are inclusive."""

    available_from: datetime
    available_to: datetime


def get_earliest_local_date(timestamp: datetime) -> date:
    """Return the date at `timestamp` in the last time zone to finish a day. `timestamp` is in UTC."""
    return (timestamp + MIN_UTC_OFFSET).date()


def resolve_month_day(month_day: str, *, year: int) -> date:
    """Return the date of `month_day` (MM-DD) in `year`. 02-29 is the last day of February in any year."""
    month, day = map(int, month_day.split("-"))
    _, day_count = calendar.monthrange(year, month)
    return date(year, month, min(day, day_count))


def get_yearly_window(*, window_start: str, window_end: str, local_date: date) -> Window:
    """Return the occurrence that contains `local_date`, or else the next one."""
    has_ended = resolve_month_day(window_end, year=local_date.year) < local_date
    end_year = local_date.year + 1 if has_ended else local_date.year
    start_year = end_year - 1 if window_start > window_end else end_year
    return Window(
        datetime.combine(resolve_month_day(window_start, year=start_year), time.min, UTC) - MAX_UTC_OFFSET,
        datetime.combine(resolve_month_day(window_end, year=end_year), time.max, UTC) - MIN_UTC_OFFSET,
    )


def get_window(badge: Badge | Row[*tuple[Any, ...]], *, local_date: date) -> Window | None:
    """Return the window of `badge` that applies on `local_date`, or None when the badge is not limited."""
    if badge.available_from and badge.available_to:
        return Window(badge.available_from, badge.available_to)
    if badge.window_start and badge.window_end:
        return get_yearly_window(window_start=badge.window_start, window_end=badge.window_end, local_date=local_date)
    return None
