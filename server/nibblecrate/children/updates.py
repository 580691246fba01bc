"""Changing a child's profile, currency, exclusions and target."""

from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.awards.models import Award
from nibblecrate.badges.service import is_in_family_catalog
from nibblecrate.catalog.cache import Catalog
from nibblecrate.catalog.models import Badge
from nibblecrate.catalog.service import BadgeUnavailableError, validate_food_ids
from nibblecrate.children.access import ChildAccess
from nibblecrate.children.currency import convert_rounding_down
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change
from nibblecrate.children.schemas import ChildUpdate, ExclusionRules, HiddenItemsRead
from nibblecrate.children.service import find_hidden_items
from nibblecrate.database import count_rows
from nibblecrate.enums import AwardState, BadgeKind, ChildRole, Currency
from nibblecrate.errors import ConflictError, ErrorCode
from nibblecrate.quests.service import grant_completed_quests
from nibblecrate.rewards.service import convert_reward_costs

CARER_FIELDS = {"target_badge_id", "pinned_food_ids"}


class CurrencySwitchBlockedError(ConflictError):
    error_code = ErrorCode.CURRENCY_SWITCH_BLOCKED


class RevisionConflictError(ConflictError):
    error_code = ErrorCode.REVISION_CONFLICT


async def switch_currency(*, session: AsyncSession, child: Child, currency: Currency) -> None:
    if child.balance > 0:
        raise CurrencySwitchBlockedError(f"balance must be 0 to switch currency, not {child.balance}")
    if sealed_count := await count_rows(session, Award.child_id == child.id, Award.state == AwardState.SEALED):
        raise CurrencySwitchBlockedError(f"sealed award count must be 0 to switch currency, not {sealed_count}")
    await convert_reward_costs(session=session, child=child, currency=currency)
    child.lifetime_total = convert_rounding_down(child.lifetime_total, source=child.currency, target=currency)
    child.currency = currency
    child.currency_epoch += 1


async def is_target_allowed(
    *, session: AsyncSession, catalog: Catalog, child: Child, badge_id: str, hidden_items: HiddenItemsRead
) -> bool:
    badge = await session.get(Badge, badge_id)
    if badge is None or badge.food_id in hidden_items.hidden_food_ids:
        return False
    match badge.kind:
        case BadgeKind.CUSTOM:
            return await is_in_family_catalog(session=session, family_id=child.family_id, badge_id=badge_id)
        case BadgeKind.CLEAN_PLATE:
            return child.clean_plate_enabled
        case BadgeKind.QUEST:
            return any(
                quest.quest_badge_id == badge_id and quest.id not in hidden_items.hidden_quest_ids
                for quest in catalog.quests
            )
        case _:
            return True


async def validate_added_foods(*, session: AsyncSession, child: Child, body: ChildUpdate) -> None:
    """Ids that are already stored are not checked again, because a custom food is deleted with its creator."""
    added_exclusions = set(body.excluded_food_ids or ()).difference(child.excluded_food_ids)
    await validate_food_ids(session=session, field="excludedFoodIds", food_ids=added_exclusions)
    added_pins = set(body.pinned_food_ids or ()).difference(child.pinned_food_ids)
    await validate_food_ids(session=session, field="pinnedFoodIds", food_ids=added_pins)


async def update_child(*, session: AsyncSession, catalog: Catalog, access: ChildAccess, body: ChildUpdate) -> None:
    """Apply `body`, and drop the target and pinned foods that are now hidden. The caller holds the child's lock."""
    child = access.child
    changes = body.model_dump(exclude_unset=True, exclude={"expected_revision"})
    if not CARER_FIELDS.issuperset(changes):
        access.require_role(ChildRole.OWNER)
    if body.expected_revision not in (None, child.revision):
        raise RevisionConflictError(f"revision {child.revision} differs from expectedRevision {body.expected_revision}")
    await validate_added_foods(session=session, child=child, body=body)

    currency = changes.pop("currency", child.currency)
    if currency != child.currency:
        await switch_currency(session=session, child=child, currency=currency)
    target_badge_id = changes.pop("target_badge_id", child.target_badge_id)
    for name, value in changes.items():
        setattr(child, name, value)

    hidden_items = await find_hidden_items(session=session, catalog=catalog, family_id=child.family_id, rules=child)
    if target_badge_id is not None and not await is_target_allowed(
        session=session, catalog=catalog, child=child, badge_id=target_badge_id, hidden_items=hidden_items
    ):
        if target_badge_id != child.target_badge_id:
            raise BadgeUnavailableError(field="targetBadgeId", message=f"{target_badge_id} is not offered to the child")
        target_badge_id = None
    child.target_badge_id = target_badge_id
    child.pinned_food_ids = [
        food_id for food_id in child.pinned_food_ids if food_id not in hidden_items.hidden_food_ids
    ]
    await record_change(session=session, child=child)

    # Lifting an exclusion can reveal a quest that is already complete.
    if not changes.keys().isdisjoint(ExclusionRules.model_fields):
        await grant_completed_quests(session=session, catalog=catalog, child=child, quests=catalog.quests)
