"""Prints the OpenAPI file, with the channel's payloads: `python -m app.openapi`."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from app.config import Settings
from app.errors import ApiError
from app.groups.schemas import HiddenEvent, HiddenPush, PresenceEvent
from app.main import create_app
from app.plans.schemas import PlansEvent
from app.realtime.position_schemas import PositionEvent, PositionPush
from app.realtime.schemas import JoinParams, JoinReply
from app.roll_call.schemas import ReturnOverdueEvent
from app.schemas import Schema

CHANNEL_MODELS: list[type[Schema]] = [
    HiddenEvent,
    HiddenPush,
    JoinParams,
    JoinReply,
    PlansEvent,
    PositionEvent,
    PositionPush,
    PresenceEvent,
    ReturnOverdueEvent,
]


def build_openapi() -> dict[str, Any]:
    document = create_app(Settings.model_construct()).openapi()
    _, channel_schema = models_json_schema(
        [(model, "validation") for model in CHANNEL_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = channel_schema["$defs"] | document["components"]["schemas"]
    error_codes = sorted({error.error_code for error in ApiError.__subclasses__()})
    schemas["ErrorBody"]["properties"]["errorCode"]["enum"] = error_codes
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi(), indent=2))
