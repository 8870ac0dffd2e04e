from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from app.schemas import Latitude, Longitude, Schema


class SosRequest(Schema):
    id: UUID | None = Field(default=None, description="A repeated id is one alert.")
    lat: Latitude | None = None
    lon: Longitude | None = None
    accuracy_m: float | None = None
    at: AwareDatetime | None = Field(default=None, description="Used only without either age.")
    age_ms: float | None = Field(default=None, description="Time since the SOS was pressed.")
    fix_age_ms: float | None = Field(default=None, description="Time since the fix was taken.")

    @model_validator(mode="after")
    def require_complete_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must both be numbers or both be null")
        return self


class ReceiptRequest(Schema):
    on_the_way: bool | None = Field(default=None, description="If absent, it keeps its value.")


class Receipt(Schema):
    user_id: UUID
    display_name: str
    on_the_way: bool


class Alert(Schema):
    id: UUID
    group_id: UUID
    user_id: UUID
    display_name: str
    lat: float | None
    lon: float | None
    accuracy_m: float | None
    at: datetime = Field(description="When the SOS was pressed.")
    fix_at: datetime | None
    resolved: bool
    receipts: list[Receipt] = Field(description="The members who have seen the alert.")
