from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.database import Base


class AttemptCounter(Base):
    """The attempts of one subject under one rate limit, in the current fixed window."""

    __tablename__ = "attempt_counters"

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    subject_digest: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
