from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.database import Base, get_current_time


class FamilyBadge(Base):
    """A custom badge in a family's catalog. Removal keeps the row, because history and queued awards need the badge."""

    __tablename__ = "family_badges"

    family_id: Mapped[UUID] = mapped_column(ForeignKey("families.id", ondelete="CASCADE"), primary_key=True)
    badge_id: Mapped[str] = mapped_column(ForeignKey("badges.id"), primary_key=True, index=True)
    is_removed: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
