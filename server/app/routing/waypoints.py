from itertools import pairwise

from pydantic import TypeAdapter, ValidationError

from app.errors import ApiError, InvalidRequestError
from app.geodesy import Position, compute_distance_m
from app.schemas import Latitude, Longitude

MAX_WAYPOINT_COUNT = 50
MAX_LEG_M = 50_000
MAX_ROUTE_M = 250_000

POSITION_ADAPTER = TypeAdapter(tuple[Latitude, Longitude])


class TooManyWaypointsError(ApiError):
    status_code = 422
    error_code = "too_many_waypoints"
    message = f"pts has more than {MAX_WAYPOINT_COUNT} waypoints."


class LegTooLongError(ApiError):
    status_code = 422
    error_code = "leg_too_long"
    message = f"Two consecutive waypoints of pts are more than {MAX_LEG_M} m apart."


class RouteTooLongError(ApiError):
    status_code = 422
    error_code = "route_too_long"
    message = f"The straight legs of pts add up to more than {MAX_ROUTE_M} m."


def parse_waypoints(pts: str) -> list[Position]:
    pairs = pts.split(";")
    if len(pairs) > MAX_WAYPOINT_COUNT:
        raise TooManyWaypointsError
    try:
        waypoints = [Position(*POSITION_ADAPTER.validate_python(pair.split(","))) for pair in pairs]
    except ValidationError as error:
        raise InvalidRequestError(
            "Each waypoint of pts must be lat,lon with lat in -90..90 and lon in -180..180."
        ) from error
    if len(waypoints) < 2:
        raise InvalidRequestError("pts must have at least 2 waypoints, separated by ';'.")
    lengths_m = [compute_distance_m(start, end) for start, end in pairwise(waypoints)]
    if max(lengths_m) > MAX_LEG_M:
        raise LegTooLongError
    if sum(lengths_m) > MAX_ROUTE_M:
        raise RouteTooLongError
    return waypoints
