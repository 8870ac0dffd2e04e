from typing import Literal

from pydantic import Field

from app.schemas import Schema

UnsnappedReason = Literal["no_trail_nearby", "not_connected"]


class RouteLeg(Schema):
    snapped: bool
    unsnapped_reason: UnsnappedReason | None
    distance_m: float
    geometry: list[tuple[float, float]] = Field(
        description="[lat, lon] pairs, from the leg's first waypoint to its second."
    )


class RouteResponse(Schema):
    distance_m: float
    legs: list[RouteLeg]
    attribution: str
