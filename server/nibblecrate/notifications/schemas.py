from datetime import datetime
from uuid import UUID

from pydantic import Field

from nibblecrate.schemas import ApiModel


class NotificationCreate(ApiModel):
    award_id: UUID
    user_ids: list[UUID] = Field(max_length=100, description="Users who are not members of the child are skipped.")


class NotificationAcknowledgment(ApiModel):
    ids: list[UUID] = Field(max_length=1000)


class NotificationRead(ApiModel):
    id: UUID
    child_id: UUID
    title: str
    body: str
    created_at: datetime
