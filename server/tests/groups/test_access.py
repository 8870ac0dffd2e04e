"""Runs against every operation of the OpenAPI file, so that a new one is covered too."""

import re

import pytest

from app.openapi import build_openapi
from tests.support.channel import build_position, format_time
from tests.support.hunters import GPX, get_refusal

OPERATIONS = [
    (method.upper(), path)
    for path, methods in build_openapi()["paths"].items()
    for method in methods
]
PUBLIC_PATH_PATTERN = r"/(health|places.*|route|auth/(register|login|magic|verify))"
PRIVATE_OPERATIONS = [item for item in OPERATIONS if not re.fullmatch(PUBLIC_PATH_PATTERN, item[1])]
GROUP_OPERATIONS = [item for item in OPERATIONS if re.match(r"/groups/\{|/sharing", item[1])]

PUSHES = {"position": build_position(), "hidden": {"hidden": False}, "sos": {"lat": 1, "lon": 1}}


@pytest.fixture
def request_operations(ann, group):
    """Send each operation as a hunter, with a valid body and ids that exist."""
    ids = {
        "groupId": group["id"],
        "userId": ann.id,
        "alertId": ann.call("POST", f"{group['path']}/sos", {})["id"],
        "planId": ann.share_plan(group).json()["id"],
    }
    body = {"name": "x", "lat": 1, "lon": 1, "returnDeadline": format_time(hours=1)} | ids

    def request_operation(hunter, method, path):
        is_upload = (method, path.rpartition("/")[2]) == ("POST", "plans")
        options = {"data": {"name": "x"}, "files": {"file": GPX}} if is_upload else {"json": body}
        return get_refusal(hunter.request(method, path.format(**ids), **options))

    return lambda hunter, items: {item: request_operation(hunter, *item) for item in items}


@pytest.fixture(params=["non-member", "left", "removed"])
def outsider(request, ann, bob, group, register):
    if request.param == "non-member":
        return register("Cy")
    if request.param == "left":
        bob.call("DELETE", f"{group['path']}/membership")
    else:
        ann.call("DELETE", f"{group['path']}/members/{bob.id}")
    return bob


def test_outsider_gets_nothing_from_any_group_endpoint(outsider, request_operations):
    expected = dict.fromkeys(GROUP_OPERATIONS, (404, "group_not_found"))
    assert len(expected) >= 18
    assert request_operations(outsider, GROUP_OPERATIONS) == expected


def test_revoked_token_gets_nothing_from_any_endpoint(bob, request_operations):
    bob.call("POST", "/auth/logout")
    expected = dict.fromkeys(PRIVATE_OPERATIONS, (401, "invalid_token"))
    assert request_operations(bob, PRIVATE_OPERATIONS) == expected


def test_outsider_cannot_join_or_push(outsider, group):
    socket = outsider.connect()
    assert socket.join(group)["errorCode"] == "group_not_found"
    codes = {event: socket.push(event, payload)["errorCode"] for event, payload in PUSHES.items()}
    assert codes == dict.fromkeys(PUSHES, "not_joined")


def test_outsider_receives_no_event_after_a_refused_join(outsider, ann, group):
    socket = outsider.connect()
    socket.join(group)
    sender = ann.connect(group)
    for event, payload in PUSHES.items():
        sender.push(event, payload)
    ann.share_plan(group)
    socket.list_events("position")
    assert socket.events == []


def test_removed_member_cannot_push_on_the_open_socket(ann, bob, group):
    socket = bob.connect(group)
    ann.call("DELETE", f"{group['path']}/members/{bob.id}")
    for event, payload in PUSHES.items():
        assert socket.push(event, payload)["errorCode"] in {"not_joined", "group_not_found"}


def test_revoked_token_cannot_open_a_socket(bob):
    bob.call("POST", "/auth/logout")
    assert bob.connect().wait_for_close_code() == 4401


@pytest.mark.parametrize("token", ["", "not.a.token"])
def test_malformed_token_cannot_open_a_socket(bob, token):
    bob.token = token
    assert bob.connect().wait_for_close_code() == 4401
