from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.schemas import Latitude, Longitude, Schema


class PositionPush(Schema):
    lat: Latitude
    lon: Longitude
    accuracy_m: float = Field(ge=0)
    heading_deg: float | None = Field(default=None, ge=0, le=360)
    at: AwareDatetime = Field(description="The time of the fix on the phone's clock.")
    fix_age_ms: float | None = Field(default=None, description="The fix's age when it is sent.")
    battery_level: float | None = Field(default=None, ge=0, le=1)


class PositionEvent(Schema):
    user_id: UUID
    lat: float
    lon: float
    accuracy_m: float
    heading_deg: float | None
    at: datetime = Field(description="The time of the fix on the server's clock.")
    fix_age_ms: int = Field(description="The fix's age when the server sent it.")
    battery_level: float | None
