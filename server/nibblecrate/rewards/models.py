from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from nibblecrate.children.models import ChildResource, HistoryEntry
from nibblecrate.enums import RedemptionState
from nibblecrate.rewards.schemas import RewardImageName


class Reward(ChildResource):
    __tablename__ = "rewards"
    __table_args__ = (Index(None, "child_id"), CheckConstraint("cost > 0", name="cost_is_positive"))

    title: Mapped[str]
    cost: Mapped[int]
    image_name: Mapped[RewardImageName]
    archived: Mapped[bool] = mapped_column(default=False)


class Redemption(HistoryEntry):
    """Keeps a copy of the reward's title, picture and cost, which may change later."""

    __tablename__ = "redemptions"
    __table_args__ = (Index(None, "child_id", "revision"),)

    reward_id: Mapped[UUID] = mapped_column(ForeignKey("rewards.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    image_name: Mapped[RewardImageName]
    cost: Mapped[int]
    state: Mapped[RedemptionState]
