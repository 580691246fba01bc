from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from nibblecrate.accounts.models import Family, User
from nibblecrate.database import Base, get_current_time
from nibblecrate.enums import Allergen, Currency, FoodCategory


class Child(Base):
    __tablename__ = "children"
    __table_args__ = (CheckConstraint("balance >= 0", name="balance_is_not_negative"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(ForeignKey("families.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    birth_year: Mapped[int]
    currency: Mapped[Currency]
    currency_epoch: Mapped[int] = mapped_column(default=0)
    avatar_color: Mapped[str]
    balance: Mapped[int] = mapped_column(BigInteger, default=0)
    lifetime_total: Mapped[int] = mapped_column(BigInteger, default=0)
    revision: Mapped[int] = mapped_column(default=0)
    target_badge_id: Mapped[str | None] = mapped_column(ForeignKey("badges.id", ondelete="SET NULL"), index=True)
    excluded_food_ids: Mapped[list[str]]
    excluded_categories: Mapped[list[FoodCategory]]
    excluded_allergens: Mapped[list[Allergen]]
    pinned_food_ids: Mapped[list[str]] = mapped_column(default=list)
    clean_plate_enabled: Mapped[bool] = mapped_column(default=True)
    leaderboard_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    family_owner_name: Mapped[str] = column_property(
        select(User.display_name).where(User.id == Family.owner_user_id, Family.id == family_id).scalar_subquery(),
        expire_on_flush=False,
    )


class ChildResource(Base):
    """A row that belongs to one child. The child's memberships decide who may access it."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class HistoryEntry(ChildResource):
    """A row of a child's history. It keeps the currency that it was made in, and the revision of its last change."""

    __abstract__ = True

    currency: Mapped[Currency]
    currency_epoch: Mapped[int]
    revision: Mapped[int]
