"""Resolves the caller's access to a child. Every route that reads or changes a child's data starts here."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, SQLColumnExpression, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.children.models import Child, ChildResource
from nibblecrate.enums import ChildRole, MembershipStatus
from nibblecrate.errors import ForbiddenError, IdConflictError, NotFoundError
from nibblecrate.memberships.models import Membership

ROLE_RANKS = {ChildRole.CARER: 0, ChildRole.OWNER: 1, ChildRole.FAMILY_OWNER: 2}

ResourceT = TypeVar("ResourceT", bound=ChildResource)


class ChildNotFoundError(NotFoundError):
    """One error for a missing resource and for another family's, so that a response confirms no id."""

    def __init__(self) -> None:
        super().__init__("the resource does not exist, or its child is not shared with this account")


@dataclass(frozen=True)
class ChildAccess:
    child: Child
    membership: Membership

    @property
    def role(self) -> ChildRole:
        return ChildRole.FAMILY_OWNER if self.membership.is_family_owner else ChildRole(self.membership.role)

    def has_role(self, minimum_role: ChildRole) -> bool:
        return ROLE_RANKS[self.role] >= ROLE_RANKS[minimum_role]

    def require_role(self, minimum_role: ChildRole) -> None:
        if not self.has_role(minimum_role):
            raise ForbiddenError(f"this action requires the role {minimum_role}, not {self.role}")


def is_active_membership_of(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE)


def is_visible_to(user_id: UUID) -> ColumnElement[bool]:
    return Child.id.in_(select(Membership.child_id).where(is_active_membership_of(user_id)))


def select_visible_children(user_id: UUID | SQLColumnExpression[UUID]) -> Select[Child, Membership]:
    return select(Child, Membership).join_from(Child, Membership).where(is_active_membership_of(user_id))


def select_visible_children_for_update(user_id: UUID | SQLColumnExpression[UUID]) -> Select[Child, Membership]:
    """The membership is locked too, so that a request that waited behind a revocation sees the revocation."""
    return select_visible_children(user_id).with_for_update(of=[Child, Membership], key_share=True)


async def list_child_accesses(*, session: AsyncSession, user_id: UUID) -> list[ChildAccess]:
    rows = await session.execute(select_visible_children(user_id).order_by(Child.created_at, Child.id))
    return [ChildAccess(child, membership) for child, membership in rows]


async def get_child_access(
    *, session: AsyncSession, user_id: UUID, child_id: UUID | ScalarSelect[UUID], minimum_role: ChildRole, lock: bool
) -> ChildAccess:
    """Raise 404 when the user cannot see the child, and 403 below `minimum_role`. Every write passes `lock=True`."""
    statement = select_visible_children_for_update(user_id) if lock else select_visible_children(user_id)
    result = await session.execute(statement.where(Child.id == child_id).execution_options(populate_existing=True))
    row = result.one_or_none()
    if row is None:
        raise ChildNotFoundError
    access = ChildAccess(*row)
    access.require_role(minimum_role)
    return access


async def get_child_resource(
    *,
    session: AsyncSession,
    user_id: UUID,
    model: type[ResourceT],
    resource_id: UUID,
    minimum_role: ChildRole,
    lock: bool,
) -> tuple[ChildAccess, ResourceT]:
    """Check access to the child of a resource. The resource is read afterward, so that the child's lock covers it."""
    child_id = select(model.child_id).where(model.id == resource_id).correlate(None).scalar_subquery()
    access = await get_child_access(
        session=session, user_id=user_id, child_id=child_id, minimum_role=minimum_role, lock=lock
    )
    resource = await session.get(model, resource_id, populate_existing=True)
    if resource is None:
        raise ChildNotFoundError
    return access, resource


async def find_stored_resource(
    *, session: AsyncSession, model: type[ResourceT], resource_id: UUID, child_id: UUID
) -> ResourceT | None:
    """Return the resource that an earlier request with the client-generated `resource_id` created for the child."""
    resource = await session.get(model, resource_id)
    if resource is not None and resource.child_id != child_id:
        raise IdConflictError(f"id {resource_id} is already in use")
    return resource
