from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.realtime.position_schemas import PositionEvent
from app.schemas import Latitude, Longitude, Name, Schema


class StandRequest(Schema):
    name: Name
    lat: Latitude
    lon: Longitude
    age_ms: float | None = Field(default=None, description="Time since the check-in.")


class Stand(Schema):
    name: str
    lat: float
    lon: float
    at: datetime
    expires_at: datetime


class ReturnDeadlineRequest(Schema):
    return_deadline: AwareDatetime = Field(description="Within 30 days of now, either way.")


class ReturnOverdueEvent(Schema):
    user_id: UUID
    display_name: str
    return_deadline: datetime
    position: PositionEvent | None
