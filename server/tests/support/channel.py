import base64
import itertools
import json
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.waiting import TIMEOUT_S


def format_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def measure_age_s(time):
    return (datetime.now(UTC) - datetime.fromisoformat(time)).total_seconds()


def build_position(**fields):
    return {"lat": 35.28473, "lon": -111.63211, "accuracyM": 5, "at": format_time()} | fields


class Socket:
    """A client of the Phoenix wire format, for one group's topic at a time."""

    def __init__(self, client, token, **options):
        encoded_token = base64.b64encode(token.encode()).decode().rstrip("=")
        self._stack = ExitStack()
        self.websocket = self._stack.enter_context(
            connect(
                f"ws://127.0.0.1:{client.base_url.port}/socket/websocket?vsn=2.0.0",
                subprotocols=["phoenix", f"base64url.bearer.phx.{encoded_token}"],
                proxy=None,
                open_timeout=TIMEOUT_S,
                close_timeout=0.2,
                **{"max_queue": None} | options,
            )
        )
        self.topic = None
        self.snapshot = None
        self.events = []
        self._refs = map(str, itertools.count(1))

    def close(self):
        self._stack.close()

    def send(self, event, payload, topic=None):
        ref = next(self._refs)
        self.websocket.send(json.dumps(["1", ref, topic or self.topic, event, payload]))
        return ref

    def push(self, event, payload, topic=None):
        """Return the response of the reply. It has an errorCode if the push was refused."""
        ref = self.send(event, payload, topic)
        while (frame := self._read_frame())[1] != ref or frame[3] != "phx_reply":
            pass
        assert (frame[4]["status"] == "error") == ("errorCode" in frame[4]["response"])
        return frame[4]["response"]

    def join(self, group, **params):
        self.topic = f"group:{group['id']}"
        self.snapshot = self.push("phx_join", params)
        return self.snapshot

    def wait_for(self, event, is_match=lambda _payload: True):
        """Remove and return the first matching event's payload."""
        while True:
            for name, payload in self.events:
                if name == event and is_match(payload):
                    self.events.remove((name, payload))
                    return payload
            self._read_frame()

    def wait_for_member(self, hunter, **fields):
        def is_match(member):
            return (fields | {"userId": hunter.id}).items() <= member.items()

        presence = self.wait_for("presence", lambda event: any(map(is_match, event["members"])))
        return next(filter(is_match, presence["members"]))

    def wait_for_close_code(self):
        with pytest.raises(ConnectionClosed) as closed:  # noqa: PT012
            while True:
                self._read_frame()
        return closed.value.rcvd.code if closed.value.rcvd else None

    def list_events(self, event):
        """Return the payloads of `event` among everything published before this call."""
        # A join waits for Redis to confirm a subscription, which follows earlier messages.
        self.push("phx_join", {}, topic="group:00000000-0000-0000-0000-000000000000")
        return [payload for name, payload in self.events if name == event]

    def _read_frame(self):
        frame = json.loads(self.websocket.recv(TIMEOUT_S))
        if frame[3] != "phx_reply":
            self.events.append((frame[3], frame[4]))
        return frame
