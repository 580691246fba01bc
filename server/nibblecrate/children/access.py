"""Resolves the caller's access to a child. Every route that reads or changes a child's data starts here."""

from dataclasses import dataclass
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, bindparam, select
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


def select_visible_children(user_id: SQLColumnExpression[UUID], *, lock: bool) -> Select[Child, Membership]:
    """`lock` covers the membership too, so that a request that waited behind a revocation sees the revocation."""
    statement = select(Child, Membership).join_from(Child, Membership).where(is_active_membership_of(user_id))
    return statement.with_for_update(of=[Child, Membership], key_share=True) if lock else statement


SELECT_ACCESSES = select_visible_children(bindparam("user_id"), lock=False).order_by(Child.created_at, Child.id)


@cache
def select_access_by_child_id(*, lock: bool) -> Select[Child, Membership]:
    return select_visible_children(bindparam("user_id"), lock=lock).where(Child.id == bindparam("child_id"))


@cache
def select_access_by_resource_id(model: type[ChildResource], *, lock: bool) -> Select[Child, Membership]:
    child_id = select(model.child_id).where(model.id == bindparam("resource_id")).correlate(None).scalar_subquery()
    return select_visible_children(bindparam("user_id"), lock=lock).where(Child.id == child_id)


@cache
def select_resource(model: type[ResourceT]) -> Select[ResourceT]:
    return select(model).where(model.id == bindparam("resource_id")).execution_options(populate_existing=True)


async def list_child_accesses(*, session: AsyncSession, user_id: UUID) -> list[ChildAccess]:
    rows = await session.execute(SELECT_ACCESSES, {"user_id": user_id})
    return [ChildAccess(child, membership) for child, membership in rows]


async def load_access(
    *, session: AsyncSession, statement: Select[Child, Membership], parameters: dict[str, UUID], minimum_role: ChildRole
) -> ChildAccess:
    result = await session.execute(statement, parameters, execution_options={"populate_existing": True})
    row = result.one_or_none()
    if row is None:
        raise ChildNotFoundError
    access = ChildAccess(*row)
    access.require_role(minimum_role)
    return access


async def get_child_access(
    *, session: AsyncSession, user_id: UUID, child_id: UUID, minimum_role: ChildRole, lock: bool
) -> ChildAccess:
    """Raise 404 when the user cannot see the child, and 403 below `minimum_role`. Every write passes `lock=True`."""
    return await load_access(
        session=session,
        statement=select_access_by_child_id(lock=lock),
        parameters={"user_id": user_id, "child_id": child_id},
        minimum_role=minimum_role,
    )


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
    access = await load_access(
        session=session,
        statement=select_access_by_resource_id(model, lock=lock),
        parameters={"user_id": user_id, "resource_id": resource_id},
        minimum_role=minimum_role,
    )
    resource: ResourceT | None = await session.scalar(select_resource(model), {"resource_id": resource_id})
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
