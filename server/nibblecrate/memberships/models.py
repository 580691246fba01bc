from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.children.models import ChildResource
from nibblecrate.enums import MembershipRole, MembershipStatus


class Membership(ChildResource):
    """A user's access to a child, or an invitation to it. The family owner has a row too."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("child_id", "user_id"),
        CheckConstraint("(status = 'invited') = (user_id IS NULL)", name="only_invitations_lack_user"),
        CheckConstraint("(status = 'invited') = (expires_at IS NOT NULL)", name="only_invitations_expire"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[MembershipRole]
    status: Mapped[MembershipStatus]
    is_family_owner: Mapped[bool] = mapped_column(default=False)

    # Acceptance clears these columns.
    invited_email: Mapped[str | None] = mapped_column(index=True)
    invited_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    invite_code_digest: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime | None]
