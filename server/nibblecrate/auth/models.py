from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.database import Base, get_current_time
from nibblecrate.enums import Provider


class CodePurpose(StrEnum):
    SIGN_IN = "signIn"
    PIN_RESET = "pinReset"


class Identity(Base):
    """One way to sign in to an account. The subject of an email identity is its address."""

    __tablename__ = "identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    proved_email: Mapped[str | None] = mapped_column(index=True)
    apple_refresh_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Base):
    """A signed-in device. A session token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_digest: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
