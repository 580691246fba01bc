from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.database import Base


class QuestCompletion(Base):
    __tablename__ = "quest_completions"

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), primary_key=True)
    # Not a foreign key: a completion outlives a quest that leaves the catalog.
    quest_id: Mapped[str] = mapped_column(primary_key=True)
    completed_at: Mapped[datetime]
