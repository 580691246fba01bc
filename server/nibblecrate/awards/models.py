from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.children.models import HistoryEntry
from nibblecrate.enums import AwardState, ExposureLevel, Rarity, Rating


class Award(HistoryEntry):
    __tablename__ = "awards"
    __table_args__ = (Index(None, "child_id", "revision"), Index(None, "badge_id", "child_id", "state", "tasting_date"))

    badge_id: Mapped[str] = mapped_column(ForeignKey("badges.id"))
    base_amount: Mapped[int]
    amount: Mapped[int]
    rarity: Mapped[Rarity]
    trivia_shown: Mapped[str]
    note: Mapped[str | None]
    exposure_level: Mapped[ExposureLevel | None]
    rating: Mapped[Rating | None]
    tasting_date: Mapped[date]
    # Null for a quest crate, and after the author's account is deleted.
    awarded_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    state: Mapped[AwardState]
    opened_at: Mapped[datetime | None]
