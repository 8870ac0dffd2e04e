from typing import Annotated

from fastapi import APIRouter, Depends, Query

from app.dependencies import limit_lookups
from app.errors import InvalidRequestError, RateLimitedError, describe_errors
from app.lookups import LookupConnectionDep
from app.routing import service
from app.routing.schemas import RouteResponse
from app.routing.waypoints import (
    LegTooLongError,
    RouteTooLongError,
    TooManyWaypointsError,
    parse_waypoints,
)

router = APIRouter(tags=["routing"], dependencies=[Depends(limit_lookups)])


@router.get(
    "/route",
    responses=describe_errors(
        InvalidRequestError,
        TooManyWaypointsError,
        LegTooLongError,
        RouteTooLongError,
        RateLimitedError,
    ),
)
async def find_route(
    connection: LookupConnectionDep,
    pts: Annotated[str, Query(description="Waypoints as lat,lon;lat,lon;...")],
) -> RouteResponse:
    """Find the shortest path over trails and roads between each pair of consecutive waypoints."""
    return await service.find_route(connection, parse_waypoints(pts))
