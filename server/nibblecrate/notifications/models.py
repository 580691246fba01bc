from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.children.models import ChildResource


class Notification(ChildResource):
    """An alert for one recipient. The row outlives its acknowledgment, so that a repeated send adds nothing."""

    __tablename__ = "notifications"
    __table_args__ = (UniqueConstraint("award_id", "user_id"), Index(None, "child_id"))

    # Awards are deleted only with their child. A foreign key would add a lookup for each of them to that deletion.
    award_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The text names the sender, so it is deleted with the sender's account.
    sent_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    is_acknowledged: Mapped[bool] = mapped_column(default=False)
