"""Version 2 of the Phoenix channel wire format."""

from typing import Any, Literal, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json

from app.schemas import Schema

GROUP_TOPIC_PREFIX = "group:"


class Frame(NamedTuple):
    join_ref: str | int | None
    ref: str | int | None
    topic: str
    event: str
    payload: Any


FRAME_ADAPTER = TypeAdapter(Frame)


def encode_event(group_id: UUID, event: str, payload_json: str) -> str:
    return f'[null,null,"{GROUP_TOPIC_PREFIX}{group_id}","{event}",{payload_json}]'


def encode_reply(frame: Frame, status: Literal["ok", "error"], response: Schema | None) -> str:
    payload: dict[str, object] = {"status": status, "response": response or {}}
    return to_json([frame.join_ref, frame.ref, frame.topic, "phx_reply", payload]).decode()


def encode_close(join_frame: Frame) -> str:
    join_ref = join_frame.join_ref
    return to_json([join_ref, join_ref, join_frame.topic, "phx_close", {}]).decode()
