"""Creating an award: one read, then one atomic write that checks again whatever may have changed since the read."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncConnection

from nibblecrate.auth.sessions import SessionEndedError
from nibblecrate.awards import rules
from nibblecrate.awards.models import Award
from nibblecrate.awards.schemas import AwardCreate, AwardRead
from nibblecrate.awards.statements import INSERT_AWARD, PARAMETER_PREFIX, SELECT_PRECONDITIONS
from nibblecrate.catalog.service import BadgeUnavailableError
from nibblecrate.catalog.windows import get_earliest_local_date, get_window
from nibblecrate.children.access import ChildNotFoundError
from nibblecrate.children.currency import convert_rounding_up
from nibblecrate.database import get_current_time
from nibblecrate.enums import AwardState, BadgeKind
from nibblecrate.errors import IdConflictError

# The row of SELECT_PRECONDITIONS.
Preconditions = Row[*tuple[Any, ...]]


async def read_preconditions(*, connection: AsyncConnection, session_id: UUID, body: AwardCreate) -> Preconditions:
    """Raise 401 for an ended session, and 404 when its user cannot see the child."""
    parameters = {"session_id": session_id, "child_id": body.child_id, "badge_id": body.badge_id, "award_id": body.id}
    row = (await connection.execute(SELECT_PRECONDITIONS, parameters)).first()
    if row is None:
        raise SessionEndedError
    if row.currency is None:
        raise ChildNotFoundError
    return row


async def read_stored_award(*, connection: AsyncConnection, body: AwardCreate) -> AwardRead:
    result = await connection.execute(select(Award).where(Award.id == body.id, Award.child_id == body.child_id))
    stored_award = result.mappings().one_or_none()
    if stored_award is None:
        raise IdConflictError(f"award id {body.id} is already in use")
    return AwardRead.model_validate(stored_award)


def validate_award(*, row: Preconditions, body: AwardCreate) -> None:
    """A queued award records a past event, so a later exclusion or removal of the badge does not reject it."""
    rules.validate_base_amount(base_amount=body.base_amount, currency=body.currency)
    # Today's date is valid with any createdAt, because a device's clock can be reset while the form is open.
    if not rules.is_local_date_at(calendar_date=body.tasting_date, timestamp=get_current_time()):
        rules.validate_tasting_date(tasting_date=body.tasting_date, created_at=body.created_at)
    if row.kind is None or (row.kind is BadgeKind.CUSTOM and not row.was_added):
        raise BadgeUnavailableError(field="badgeId", message=f"{body.badge_id} is not in the child's family catalog")
    if row.kind is BadgeKind.QUEST:
        raise BadgeUnavailableError(field="badgeId", message=f"{body.badge_id} is granted only by its quest")
    window = get_window(row, local_date=get_earliest_local_date(body.created_at))
    if window and not window.available_from <= body.created_at <= window.available_to:
        raise BadgeUnavailableError(field="badgeId", message=f"{body.badge_id} is unavailable at {body.created_at}")


def build_column_values(*, row: Preconditions, body: AwardCreate) -> dict[str, Any]:
    """Amounts are converted when the child's currency was switched while the award was queued."""
    rarity = rules.roll_rarity(body.id)
    amount = rules.calculate_amount(base_amount=body.base_amount, rarity=rarity)
    return body.model_dump() | {
        "base_amount": convert_rounding_up(body.base_amount, source=body.currency, target=row.currency),
        "amount": convert_rounding_up(amount, source=body.currency, target=row.currency),
        "currency": row.currency,
        "currency_epoch": row.currency_epoch,
        "rarity": rarity,
        "trivia_shown": rules.choose_trivia(trivia=row.trivia, requested_fact=body.trivia_shown),
        "awarded_by": row.user_id,
        "state": AwardState.SEALED,
        "opened_at": None,
    }


async def create_award(*, connection: AsyncConnection, session_id: UUID, body: AwardCreate) -> AwardRead:
    """Store a sealed award. A repeated `body.id` returns the stored award. `connection` is in autocommit mode."""
    while True:
        row = await read_preconditions(connection=connection, session_id=session_id, body=body)
        if row.is_stored:
            return await read_stored_award(connection=connection, body=body)
        validate_award(row=row, body=body)
        values = build_column_values(row=row, body=body)
        parameters = {PARAMETER_PREFIX + name: value for name, value in values.items()}
        revision = await connection.scalar(INSERT_AWARD, parameters)
        # No revision means that another request changed a precondition, which the next read sees.
        if revision is not None:
            return AwardRead(**values, revision=revision)
