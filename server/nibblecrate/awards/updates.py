"""Opening, voiding and editing an award. Repeating any of them changes nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.awards.models import Award
from nibblecrate.awards.rules import validate_tasting_date
from nibblecrate.awards.schemas import AwardUpdate
from nibblecrate.catalog.cache import Catalog
from nibblecrate.children.access import ChildAccess, get_child_resource
from nibblecrate.children.ledger import deduct_amount, require_current_epoch
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change
from nibblecrate.database import get_current_time
from nibblecrate.enums import AwardState, ChildRole
from nibblecrate.errors import ConflictError, ErrorCode
from nibblecrate.quests.service import grant_completed_quests


class NoteConflictError(ConflictError):
    error_code = ErrorCode.NOTE_CONFLICT


def edit_diary_fields(*, award: Award, body: AwardUpdate) -> None:
    if {"note", "expected_note"} <= body.model_fields_set and award.note not in (body.expected_note, body.note):
        raise NoteConflictError("the stored note differs from expectedNote", details={"current_note": award.note})
    if "tasting_date" in body.model_fields_set:
        validate_tasting_date(tasting_date=body.tasting_date, created_at=award.created_at)
    for name, value in body.model_dump(exclude_unset=True, exclude={"state", "expected_note"}).items():
        setattr(award, name, value)


def open_award(*, child: Child, award: Award) -> None:
    award.state = AwardState.OPENED
    award.opened_at = get_current_time()
    child.balance += award.amount
    child.lifetime_total += award.amount


def void_award(*, access: ChildAccess, award: Award) -> None:
    if award.awarded_by != access.membership.user_id:
        access.require_role(ChildRole.OWNER)
    if award.state is AwardState.OPENED:
        require_current_epoch(child=access.child, entry=award)
        deduct_amount(child=access.child, amount=award.amount)
        access.child.lifetime_total -= award.amount
    award.state = AwardState.VOIDED


async def update_award(
    *, session: AsyncSession, catalog: Catalog, user_id: UUID, award_id: UUID, body: AwardUpdate
) -> Award:
    access, award = await get_child_resource(
        session=session, user_id=user_id, model=Award, resource_id=award_id, minimum_role=ChildRole.CARER, lock=True
    )
    edit_diary_fields(award=award, body=body)
    is_opening = body.state is AwardState.OPENED and award.state is AwardState.SEALED
    if is_opening:
        open_award(child=access.child, award=award)
    elif body.state is AwardState.VOIDED:
        void_award(access=access, award=award)

    if session.is_modified(award):
        await record_change(session=session, child=access.child, changed_entry=award)
    if is_opening:
        quests = [quest for quest in catalog.quests if award.badge_id in quest.badge_ids]
        await grant_completed_quests(session=session, catalog=catalog, child=access.child, quests=quests)
    return award
