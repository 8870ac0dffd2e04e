from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.roll_call.schemas import Stand
from app.schemas import Name, Schema

MAX_SAFE_INTEGER = 2**53 - 1

SharingSequence = Annotated[
    int | None,
    Field(
        ge=0,
        le=MAX_SAFE_INTEGER,
        description="Increases with each change on this device. A delayed unhide is refused.",
    ),
]


class GroupRequest(Schema):
    name: Name


class JoinGroupRequest(Schema):
    join_code: str = Field(max_length=40, description="Case, spaces and hyphens are ignored.")


class SharingRequest(Schema):
    group_id: UUID | None = Field(description="The one group to share with; null hides in all.")
    sequence: SharingSequence = None


class GroupInfo(Schema):
    id: UUID
    name: str
    join_code: str
    owner_id: UUID
    created_at: datetime


class Member(Schema):
    user_id: UUID
    display_name: str
    joined_at: datetime
    hidden: bool
    online: bool
    stand: Stand | None
    return_deadline: datetime | None
    overdue: bool
    checked_out_at: datetime | None


class PresenceEvent(Schema):
    group: GroupInfo
    members: list[Member]


class HiddenPush(Schema):
    hidden: bool
    sequence: SharingSequence = None


class HiddenEvent(Schema):
    user_id: UUID
    hidden: bool
