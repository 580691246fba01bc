from datetime import datetime
from uuid import UUID

from pydantic import Field

from nibblecrate.enums import MembershipRole, MembershipStatus
from nibblecrate.schemas import ApiModel, Email, TypedCode


class InvitationCreate(ApiModel):
    child_id: UUID
    email: Email
    role: MembershipRole


class InvitationAcceptance(ApiModel):
    invite_code: TypedCode


class MembershipRead(ApiModel):
    id: UUID
    child_id: UUID
    user_id: UUID | None
    display_name: str | None
    email: str | None = Field(description="Sent to the child's owners only.")
    role: MembershipRole
    status: MembershipStatus
    is_family_owner: bool
    expires_at: datetime | None
    created_at: datetime


class InvitationRead(MembershipRead):
    invite_code: str
    invite_url: str
