from pydantic import Field

from nibblecrate.accounts.schemas import UserRead
from nibblecrate.awards.schemas import AwardRead
from nibblecrate.badges.schemas import CustomBadgeRead
from nibblecrate.catalog.schemas import FoodRead
from nibblecrate.children.schemas import ChildRead
from nibblecrate.memberships.schemas import MembershipRead
from nibblecrate.quests.schemas import QuestCompletionRead
from nibblecrate.rewards.schemas import RedemptionRead, RewardRead
from nibblecrate.schemas import ApiModel


class SyncRead(ApiModel):
    user: UserRead
    catalog_etag: str = Field(description="The ETag header that `GET /catalog` now returns, with its quotes.")
    children: list[ChildRead]
    rewards: list[RewardRead]
    memberships: list[MembershipRead]
    custom_badges: list[CustomBadgeRead]
    custom_foods: list[FoodRead]
    quest_completions: list[QuestCompletionRead]


class HistoryPageRead(ApiModel):
    awards: list[AwardRead]
    redemptions: list[RedemptionRead]
    revision: int = Field(description="The `afterRevision` of the next request.")
    has_more: bool
    child: ChildRead | None = Field(description="Present on the last page.")
