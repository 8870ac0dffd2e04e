"""Last positions, and a copy of the hidden flags that guards them, in Redis."""

from datetime import timedelta
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from app.clock import compute_event_time, get_now
from app.realtime.frames import encode_event
from app.realtime.position_schemas import PositionEvent, PositionPush
from app.realtime.publishing import build_group_channel
from app.resources import Resources

PUBLISH_POSITION_SCRIPT = Path(__file__).with_name("publish_position.lua").read_text()
VISIBILITY_LIFETIME = timedelta(hours=24)
MILLISECOND = timedelta(milliseconds=1)


class Visibility(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


def build_visibility_key(resources: Resources, group_id: UUID) -> str:
    return resources.build_key("visibility", group_id)


def build_position_key(resources: Resources, group_id: UUID, user_id: UUID) -> str:
    return resources.build_key("position", group_id, user_id)


def update_fix_age(position: PositionEvent) -> PositionEvent:
    return position.model_copy(update={"fix_age_ms": (get_now() - position.at) // MILLISECOND})


async def write_visibility(
    resources: Resources, group_id: UUID, hidden_by_user_id: dict[UUID, bool]
) -> None:
    """Atomically replace the group's flags and delete the positions of hidden members."""
    key = build_visibility_key(resources, group_id)
    hidden_ids = [user_id for user_id, hidden in hidden_by_user_id.items() if hidden]
    pipeline = resources.redis.pipeline()
    pipeline.delete(key, *(build_position_key(resources, group_id, user) for user in hidden_ids))
    if hidden_by_user_id:
        flags = {
            str(user_id): Visibility.HIDDEN if hidden else Visibility.VISIBLE
            for user_id, hidden in hidden_by_user_id.items()
        }
        pipeline.hset(key, mapping=flags)
        pipeline.expire(key, VISIBILITY_LIFETIME)
    await pipeline.execute()


async def read_positions(
    resources: Resources, group_id: UUID, user_ids: list[UUID]
) -> dict[UUID, PositionEvent]:
    pipeline = resources.redis.pipeline(transaction=False)
    for user_id in user_ids:
        pipeline.hget(build_position_key(resources, group_id, user_id), "position")
    positions = map(PositionEvent.model_validate_json, filter(None, await pipeline.execute()))
    return {position.user_id: update_fix_age(position) for position in positions}


class PositionPublisher:
    """Publishes one member's positions to one group."""

    def __init__(self, resources: Resources, group_id: UUID, user_id: UUID) -> None:
        self._group_id = group_id
        self._user_id = user_id
        self._script = resources.redis.register_script(PUBLISH_POSITION_SCRIPT)
        self._keys = [
            build_visibility_key(resources, group_id),
            build_position_key(resources, group_id, user_id),
        ]
        self._route = [str(user_id), build_group_channel(resources, group_id)]

    async def publish_position(self, push: PositionPush) -> str | None:
        """Return the member's `Visibility`, or None if Redis has no flag for the member."""
        now = get_now()
        at = compute_event_time(now, push.fix_age_ms, push.at)
        position_json = PositionEvent(
            user_id=self._user_id,
            lat=push.lat,
            lon=push.lon,
            accuracy_m=push.accuracy_m,
            heading_deg=push.heading_deg,
            at=at,
            fix_age_ms=(now - at) // MILLISECOND,
            battery_level=push.battery_level,
        ).model_dump_json()
        frame = encode_event(self._group_id, "position", position_json)
        times_ms = [int(at.timestamp() * 1000), int(push.at.timestamp() * 1000)]
        visibility: str | None = await self._script(
            self._keys, [*self._route, frame, position_json, *times_ms]
        )
        return visibility
