from datetime import datetime
from uuid import UUID

from app.schemas import Schema


class Plan(Schema):
    id: UUID
    group_id: UUID
    user_id: UUID
    display_name: str
    name: str
    version: int
    size_bytes: int
    updated_at: datetime


class PlansEvent(Schema):
    plans: list[Plan]
