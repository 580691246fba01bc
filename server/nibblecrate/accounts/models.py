from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.database import Base, get_current_time
from nibblecrate.enums import Provider


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The contact address. It may be unproved, so accounts are never looked up by it.
    email: Mapped[str | None]
    display_name: Mapped[str]
    provider: Mapped[Provider]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Family(Base):
    __tablename__ = "families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    parent_pin_hash: Mapped[str | None]
    pin_failure_count: Mapped[int] = mapped_column(default=0)
    pin_locked_until: Mapped[datetime | None]
