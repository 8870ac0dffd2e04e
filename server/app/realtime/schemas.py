from datetime import datetime

from pydantic import Field

from app.groups.schemas import GroupInfo, Member
from app.plans.schemas import Plan
from app.realtime.position_schemas import PositionEvent
from app.schemas import Schema
from app.sos.schemas import Alert


class JoinParams(Schema):
    hidden: bool = Field(default=False, description="True hides in this group; false is ignored.")


class MemberSnapshot(Member):
    position: PositionEvent | None


class JoinReply(Schema):
    server_time: datetime
    group: GroupInfo
    members: list[MemberSnapshot]
    alerts: list[Alert] = Field(description="Every open alert.")
    plans: list[Plan]
