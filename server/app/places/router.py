from typing import Annotated

from fastapi import APIRouter, Depends, Query

from app.dependencies import limit_lookups
from app.errors import InvalidRequestError, RateLimitedError, describe_errors
from app.geodesy import Bounds, Position
from app.lookups import LookupConnectionDep
from app.places import service
from app.places.schemas import PlaceResponse, RegionPlacesResponse
from app.schemas import Latitude, Longitude

MAX_QUERY_LENGTH = 200

router = APIRouter(
    prefix="/places",
    tags=["places"],
    dependencies=[Depends(limit_lookups)],
    responses=describe_errors(RateLimitedError),
)


@router.get("")
async def search_places(
    connection: LookupConnectionDep,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> list[PlaceResponse]:
    """Find up to 20 places by name, ranked by the match and the distance from `lat`, `lon`."""
    if (lat is None) != (lon is None):
        raise InvalidRequestError("lat and lon must be given together.")
    origin = None if lat is None or lon is None else Position(lat, lon)
    return await service.search_places(connection, q, origin)


@router.get("/region")
async def list_region_places(
    connection: LookupConnectionDep,
    west: Longitude,
    south: Latitude,
    east: Longitude,
    north: Latitude,
) -> RegionPlacesResponse:
    """List up to 10,000 places in a bounding box, for searching without a connection."""
    if west > east or south > north:
        raise InvalidRequestError("west must not exceed east, and south must not exceed north.")
    return await service.list_region_places(connection, Bounds(west, south, east, north))
