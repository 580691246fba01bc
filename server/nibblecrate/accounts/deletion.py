from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.accounts.models import User
from nibblecrate.accounts.service import lock_family
from nibblecrate.auth.models import Identity
from nibblecrate.auth.sessions import Caller
from nibblecrate.awards.models import Award
from nibblecrate.badges.cleanup import delete_orphaned_items, select_holder_family_ids, withdraw_created_badges
from nibblecrate.children.models import Child
from nibblecrate.children.revisions import record_change_to_children
from nibblecrate.live.events import EventType, publish_event
from nibblecrate.memberships.models import Membership


async def delete_account(*, session: AsyncSession, caller: Caller) -> list[str]:
    """Delete the caller's account, and return the Apple refresh tokens that must then be revoked.

    Foreign keys cascade from the user to the family, its children and their history, and to the user's identities,
    sessions, memberships, invitations and notifications.
    """
    await lock_family(session=session, family_id=caller.family_id)
    await record_change_to_children(
        session=session,
        condition=Child.id.in_(
            select(Membership.child_id)
            .where(Membership.user_id == caller.user_id)
            .union(select(Child.id).where(Child.family_id.in_(select_holder_family_ids(caller.family_id))))
        ),
    )
    await session.execute(
        update(Award)
        .where(Award.awarded_by == caller.user_id, Award.child_id == Child.id, Child.family_id != caller.family_id)
        .values(awarded_by=None, revision=Child.revision)
        .execution_options(synchronize_session=False)
    )
    identities = (await session.scalars(select(Identity).where(Identity.user_id == caller.user_id))).all()
    proved_emails = [identity.proved_email for identity in identities if identity.proved_email]
    await session.execute(delete(Membership).where(Membership.invited_email.in_(proved_emails)))
    await withdraw_created_badges(session=session, family_id=caller.family_id)
    # Deleting the children first spares the cascade from clearing the author of awards that it then deletes.
    await session.execute(delete(Child).where(Child.family_id == caller.family_id))
    await session.execute(delete(User).where(User.id == caller.user_id))
    await delete_orphaned_items(session=session)
    await publish_event(session=session, event_type=EventType.SESSION_ENDED, recipient_ids=[caller.user_id])
    return [identity.apple_refresh_token for identity in identities if identity.apple_refresh_token]
