"""The two Core statements that create an award. They are built once, because this is the most frequent write."""

from sqlalchemy import and_, bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from nibblecrate.auth.models import UserSession
from nibblecrate.awards.models import Award
from nibblecrate.badges.models import FamilyBadge
from nibblecrate.catalog.models import Badge
from nibblecrate.children.access import is_active_membership_of, select_visible_children
from nibblecrate.children.models import Child
from nibblecrate.memberships.models import Membership

# Reads all that validation needs. It returns no row for an ended session, null child columns for a child that the
# user cannot see, and null badge columns for an unknown badge.
SELECT_PRECONDITIONS = (
    select(
        UserSession.user_id,
        Child.currency,
        Child.currency_epoch,
        Badge.kind,
        Badge.trivia,
        Badge.window_start,
        Badge.window_end,
        Badge.available_from,
        Badge.available_to,
        exists().where(FamilyBadge.family_id == Child.family_id, FamilyBadge.badge_id == Badge.id).label("was_added"),
        exists().where(Award.id == bindparam("award_id")).label("is_stored"),
    )
    .select_from(UserSession)
    .outerjoin(
        Membership, and_(Membership.child_id == bindparam("child_id"), is_active_membership_of(UserSession.user_id))
    )
    .outerjoin(Child, Child.id == Membership.child_id)
    .outerjoin(Badge, Badge.id == bindparam("badge_id"))
    .where(UserSession.id == bindparam("session_id"))
)

# SQLAlchemy reserves the bare column names as parameter names.
PARAMETER_PREFIX = "new_"
NEW_VALUES = {
    column.name: bindparam(PARAMETER_PREFIX + column.name, type_=column.type)
    for column in Award.__table__.columns
    if column.name != "revision"
}
LOCKED_CHILD = (
    select_visible_children(NEW_VALUES["awarded_by"], lock=True)
    .with_only_columns(Child.revision)
    .where(Child.id == NEW_VALUES["child_id"], Child.currency_epoch == NEW_VALUES["currency_epoch"])
    .cte("locked_child")
)
INSERTED_AWARD = (
    insert(Award)
    .from_select([*NEW_VALUES, "revision"], select(*NEW_VALUES.values(), LOCKED_CHILD.c.revision + 1))
    .on_conflict_do_nothing()
    .returning(Award.child_id, Award.revision)
    .cte("inserted_award")
)
UPDATED_CHILD = (
    update(Child)
    .where(Child.id == INSERTED_AWARD.c.child_id)
    .values(revision=INSERTED_AWARD.c.revision)
    .returning(Child.revision)
    .cte("updated_child")
)
# Atomically locks the child, inserts the award, and increments and returns the revision. It does nothing, and
# returns no row, when the author has lost access, the currency was switched, or the award's id is stored.
INSERT_AWARD = select(UPDATED_CHILD.c.revision)
