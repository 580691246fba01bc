from datetime import datetime
from uuid import UUID

from nibblecrate.schemas import ApiModel


class QuestCompletionRead(ApiModel):
    child_id: UUID
    quest_id: str
    completed_at: datetime
