from contextlib import suppress

import pytest
import schemathesis
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance
from websockets.exceptions import ConnectionClosed

from app.openapi import build_openapi
from tests.support.channel import build_position

SCHEMA = schemathesis.openapi.from_dict(build_openapi())
SEEDED = {"deadline": None, "derandomize": True, "suppress_health_check": list(HealthCheck)}

SCALARS = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    st.text(st.characters(), max_size=20),
    st.uuids().map(str),
    st.datetimes().map(lambda time: f"{time.isoformat()}+23:59"),
)
JSON_VALUES = st.recursive(
    SCALARS,
    lambda items: st.lists(items) | st.dictionaries(st.text(max_size=5), items),
    max_leaves=4,
)
FIELD_NAMES = [*build_position(), "id", "ageMs", "fixAgeMs", "headingDeg", "hidden", "sequence"]
NEARLY_VALID_PAYLOADS = st.dictionaries(st.sampled_from(FIELD_NAMES), SCALARS, max_size=2).map(
    lambda fields: build_position(hidden=False) | fields
)
EVENTS = st.sampled_from(["phx_join", "phx_leave", "position", "hidden", "sos", "heartbeat", ""])


@pytest.fixture
def existing_ids(ann, bob, group, settings):
    settings.write_limit_per_user = settings.join_limit_per_user = 10_000
    return {
        "groupId": group["id"],
        "userId": bob.id,
        "alertId": bob.call("POST", f"{group['path']}/sos", {})["id"],
        "planId": ann.share_plan(group).json()["id"],
    }


@SCHEMA.parametrize()
@hypothesis_settings(max_examples=15, **SEEDED)
def test_generated_request_gets_a_documented_response(case, client, ann, existing_ids):
    for name in case.path_parameters or {}:
        case.path_parameters[name] = existing_ids[name]
    case.call_and_validate(
        base_url=str(client.base_url),
        headers={"Authorization": f"Bearer {ann.token}"},
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )


@hypothesis_settings(max_examples=60, **SEEDED)
@given(
    frames=st.lists(st.tuples(EVENTS, NEARLY_VALID_PAYLOADS | JSON_VALUES), min_size=5, max_size=15)
)
def test_random_frames_cause_no_internal_error(ann, group, settings, frames):
    settings.write_limit_per_user = 10_000
    socket = ann.connect(group)
    with suppress(ConnectionClosed):
        for event, payload in frames:
            assert socket.push(event, payload).get("errorCode") != "internal_error"
        socket.close()
    # JSON that is not valid Unicode closes the socket as malformed.
    assert socket.websocket.close_code in {1000, 1007}
