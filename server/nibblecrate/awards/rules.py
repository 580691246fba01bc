"""Pure award rules. The app predicts rarity and amount offline, so `test-data/award-cases.json` tests both sides."""

import random
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from nibblecrate.enums import Currency, Rarity
from nibblecrate.errors import InvalidFieldError
from nibblecrate.schemas import MAX_UTC_OFFSET, MIN_UTC_OFFSET

MAX_BASE_AMOUNTS = {Currency.POINTS: 100, Currency.STARS: 5}
MULTIPLIERS = {Rarity.COMMON: 1, Rarity.RARE: 2, Rarity.SUPER_RARE: 3}
SUPER_RARE_PERCENT = 3
RARE_PERCENT = 12
MAX_BACKDATING = timedelta(days=30)


def roll_rarity(award_id: UUID) -> Rarity:
    roll = int(award_id.hex[-8:], 16) % 100
    if roll < SUPER_RARE_PERCENT:
        return Rarity.SUPER_RARE
    if roll < SUPER_RARE_PERCENT + RARE_PERCENT:
        return Rarity.RARE
    return Rarity.COMMON


def calculate_amount(*, base_amount: int, rarity: Rarity) -> int:
    """`MAX_BASE_AMOUNTS` keeps the result within 300 points or 15 stars."""
    return base_amount * MULTIPLIERS[rarity]


def choose_trivia(*, trivia: Sequence[str], requested_fact: str | None = None) -> str:
    """Keep the fact that the app showed if it is one of the badge's, and otherwise pick one at random."""
    if requested_fact is not None and requested_fact in trivia:
        return requested_fact
    return random.choice(trivia)


def validate_base_amount(*, base_amount: int, currency: Currency) -> None:
    max_base_amount = MAX_BASE_AMOUNTS[currency]
    if base_amount > max_base_amount:
        raise InvalidFieldError(field="baseAmount", message=f"must be at most {max_base_amount} {currency}")


def is_local_date_at(*, calendar_date: date, timestamp: datetime) -> bool:
    """Return whether `timestamp` falls on `calendar_date` in some time zone."""
    return (timestamp + MIN_UTC_OFFSET).date() <= calendar_date <= (timestamp + MAX_UTC_OFFSET).date()


def validate_tasting_date(*, tasting_date: date, created_at: datetime) -> None:
    """`tasting_date` is in the device's time zone, which the server does not know, so every UTC offset is allowed."""
    earliest_date = (created_at + MIN_UTC_OFFSET - MAX_BACKDATING).date()
    latest_date = (created_at + MAX_UTC_OFFSET).date()
    if not earliest_date <= tasting_date <= latest_date:
        raise InvalidFieldError(field="tastingDate", message=f"must be between {earliest_date} and {latest_date}")
