from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.service import lock_family
from nibblecrate.auth.sessions import Caller
from nibblecrate.badges.foods import load_custom_foods
from nibblecrate.catalog.cache import Catalog
from nibblecrate.catalog.models import Food
from nibblecrate.catalog.service import validate_food_ids
from nibblecrate.children.access import ChildAccess, get_child_access, is_active_membership_of
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change
from nibblecrate.children.schemas import ChildCreate, ChildRead, ExclusionRules, HiddenItemsRead
from nibblecrate.database import count_rows
from nibblecrate.enums import ChildRole, MembershipRole, MembershipStatus
from nibblecrate.errors import IdConflictError, LimitExceededError
from nibblecrate.memberships.models import Membership
from nibblecrate.schemas import build_schema

MAX_CHILDREN_PER_ACCOUNT = 100


def build_child_read(*, catalog: Catalog, custom_foods: dict[UUID, list[Food]], access: ChildAccess) -> ChildRead:
    child = access.child
    hidden_items = catalog.exclusions.resolve_hidden_items(custom_foods=custom_foods[child.family_id], rules=child)
    return build_schema(ChildRead, child, role=access.role, **dict(hidden_items))


async def read_child(*, session: AsyncSession, catalog: Catalog, access: ChildAccess) -> ChildRead:
    custom_foods = await load_custom_foods(session=session, family_ids={access.child.family_id})
    return build_child_read(catalog=catalog, custom_foods=custom_foods, access=access)


async def find_hidden_items(
    *, session: AsyncSession, catalog: Catalog, family_id: UUID, rules: Child | ExclusionRules
) -> HiddenItemsRead:
    custom_foods = await load_custom_foods(session=session, family_ids={family_id})
    return catalog.exclusions.resolve_hidden_items(custom_foods=custom_foods[family_id], rules=rules)


async def check_child_limit(*, session: AsyncSession, user_id: UUID) -> None:
    """Raise when the user cannot gain another child. The caller holds the row lock on the user's family."""
    if await count_rows(session, is_active_membership_of(user_id)) >= MAX_CHILDREN_PER_ACCOUNT:
        raise LimitExceededError(limit_name="children", limit=MAX_CHILDREN_PER_ACCOUNT)


async def insert_child(*, session: AsyncSession, user_id: UUID, family_id: UUID, body: ChildCreate) -> Child:
    child = await session.scalar(
        insert(Child).values(family_id=family_id, **body.model_dump()).on_conflict_do_nothing().returning(Child)
    )
    if child is None:
        raise IdConflictError(f"child id {body.id} is already in use")
    session.add(
        Membership(
            child_id=child.id,
            user_id=user_id,
            role=MembershipRole.OWNER,
            status=MembershipStatus.ACTIVE,
            is_family_owner=True,
        )
    )
    await record_change(session=session, child=child)
    return child


async def create_child(*, session: AsyncSession, caller: Caller, body: ChildCreate) -> ChildAccess:
    """Create a child in the caller's family. A repeated `body.id` returns the stored child."""
    await lock_family(session=session, family_id=caller.family_id)
    if not await count_rows(session, Child.id == body.id, Child.family_id == caller.family_id):
        await check_child_limit(session=session, user_id=caller.user_id)
        await validate_food_ids(session=session, field="excludedFoodIds", food_ids=set(body.excluded_food_ids))
        await insert_child(session=session, user_id=caller.user_id, family_id=caller.family_id, body=body)
    return await get_child_access(
        session=session, user_id=caller.user_id, child_id=body.id, minimum_role=ChildRole.FAMILY_OWNER, lock=False
    )


async def delete_child(*, session: AsyncSession, access: ChildAccess) -> None:
    access.require_role(ChildRole.FAMILY_OWNER)
    await record_change(session=session, child=access.child)
    await session.delete(access.child)
