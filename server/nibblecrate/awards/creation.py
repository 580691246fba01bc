"""Creating an award.

This is the most frequent write, so it runs two statements that are built once, and creates no ORM object.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.awards import rules
from nibblecrate.awards.models import Award
from nibblecrate.awards.schemas import AwardCreate, AwardRead
from nibblecrate.badges.models import FamilyBadge
from nibblecrate.catalog.models import Badge
from nibblecrate.catalog.service import BadgeUnavailableError
from nibblecrate.catalog.windows import get_window
from nibblecrate.children.access import ChildNotFoundError, select_visible_children_for_update
from nibblecrate.children.currency import convert_rounding_up
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import build_member_notify_call
from nibblecrate.enums import AwardState, BadgeKind
from nibblecrate.errors import IdConflictError, InvalidFieldError

ChildAndBadge = Row[*tuple[Any, ...]]

# Checks access, locks the child, and reads the badge. The badge's columns are null when it does not exist.
LOCK_CHILD_AND_SELECT_BADGE = (
    select_visible_children_for_update(bindparam("user_id"))
    .with_only_columns(
        Child.currency,
        Child.currency_epoch,
        Child.revision,
        Badge.kind,
        Badge.trivia,
        Badge.window_start,
        Badge.window_end,
        Badge.available_from,
        Badge.available_to,
        FamilyBadge.badge_id.is_not(None).label("was_added_to_family"),
    )
    .outerjoin_from(Child, Badge, Badge.id == bindparam("badge_id"))
    .outerjoin(FamilyBadge, and_(FamilyBadge.badge_id == Badge.id, FamilyBadge.family_id == Child.family_id))
    .where(Child.id == bindparam("child_id"))
)

INSERTED_AWARD = (
    insert(Award)
    .values({name: bindparam(f"new_{name}") for name in AwardRead.model_fields})
    .on_conflict_do_nothing()
    .returning(Award.child_id, Award.revision)
    .cte("inserted_award")
)
UPDATED_CHILD = (
    update(Child)
    .where(Child.id == INSERTED_AWARD.c.child_id)
    .values(revision=INSERTED_AWARD.c.revision)
    .returning(Child.id)
    .cte("updated_child")
)
# Inserts the award, stores the child's revision and notifies the members. It returns no row for a known award id.
INSERT_AWARD = select(build_member_notify_call(UPDATED_CHILD.c.id)).select_from(UPDATED_CHILD)


def validate_badge(*, row: ChildAndBadge, body: AwardCreate) -> None:
    """A queued award records a past event, so a later exclusion or removal of the badge does not reject it."""
    if row.kind is None or (row.kind is BadgeKind.CUSTOM and not row.was_added_to_family):
        raise BadgeUnavailableError(field="badgeId", message=f"{body.badge_id} is not in the child's family catalog")
    if row.kind is BadgeKind.QUEST:
        raise BadgeUnavailableError(field="badgeId", message=f"{body.badge_id} is granted only by its quest")
    window = get_window(row, utc_date=body.created_at.date())
    if window and not window.available_from <= body.created_at <= window.available_to:
        raise BadgeUnavailableError(field="badgeId", message=f"{body.badge_id} is unavailable at {body.created_at}")


def build_award(*, row: ChildAndBadge, user_id: UUID, body: AwardCreate) -> AwardRead:
    """Amounts are converted when the child's currency was switched while the award was queued."""
    rarity = rules.roll_rarity(body.id)
    amount = rules.calculate_amount(base_amount=body.base_amount, rarity=rarity)
    return AwardRead(
        id=body.id,
        child_id=body.child_id,
        badge_id=body.badge_id,
        base_amount=convert_rounding_up(body.base_amount, source=body.currency, target=row.currency),
        amount=convert_rounding_up(amount, source=body.currency, target=row.currency),
        currency=row.currency,
        currency_epoch=row.currency_epoch,
        rarity=rarity,
        trivia_shown=rules.choose_trivia(trivia=row.trivia, requested_fact=body.trivia_shown),
        note=body.note,
        exposure_level=body.exposure_level,
        rating=body.rating,
        tasting_date=body.tasting_date,
        awarded_by=user_id,
        state=AwardState.SEALED,
        created_at=body.created_at,
        opened_at=None,
        revision=row.revision + 1,
    )


async def create_award(*, session: AsyncSession, user_id: UUID, body: AwardCreate) -> AwardRead:
    """Store a sealed award. A repeated `body.id` returns the stored award, even when `body` is no longer valid."""
    connection = await session.connection()
    parameters = {"user_id": user_id, "child_id": body.child_id, "badge_id": body.badge_id}
    row = (await connection.execute(LOCK_CHILD_AND_SELECT_BADGE, parameters)).one_or_none()
    if row is None:
        raise ChildNotFoundError
    try:
        validate_badge(row=row, body=body)
        rules.validate_base_amount(base_amount=body.base_amount, currency=body.currency)
        rules.validate_tasting_date(tasting_date=body.tasting_date, created_at=body.created_at)
        award = build_award(row=row, user_id=user_id, body=body)
        result = await connection.execute(INSERT_AWARD, {f"new_{name}": value for name, value in award})
        if result.one_or_none() is None:
            raise IdConflictError(f"award id {body.id} is already in use")
    except (InvalidFieldError, IdConflictError):
        # Looking for a stored award only after a failure saves every first attempt a query.
        stored_award = await session.get(Award, body.id)
        if stored_award is None or stored_award.child_id != body.child_id:
            raise
        return AwardRead.model_validate(stored_award)
    return award
