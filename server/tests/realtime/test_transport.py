import socket as sockets
from contextlib import suppress

import pytest
from websockets.exceptions import ConnectionClosed

from app.realtime.transport import FRAME_BURST_SIZE, SEND_QUEUE_SIZE
from app.serve import MAX_FRAME_BYTES
from tests.support.channel import build_position
from tests.support.waiting import wait_until


@pytest.fixture
def assert_sos_arrives(ann, group):
    receiver, sender = ann.connect(group), ann.connect(group)

    def send_and_receive():
        alert = sender.push("sos", {"lat": 35.2, "lon": -111.6})
        assert receiver.wait_for("sos")["id"] == alert["id"]

    return send_and_receive


def test_heartbeat_is_answered(ann):
    assert ann.connect().push("heartbeat", {}, topic="phoenix") == {}


def test_unknown_event_is_refused(ann, group):
    assert ann.connect(group).push("teleport", {})["errorCode"] == "unknown_event"


def test_socket_that_left_receives_nothing(ann, bob, group):
    receiver = bob.connect(group)
    receiver.push("phx_leave", {})
    ann.connect(group).push("position", build_position())
    assert receiver.list_events("position") == []


def test_second_join_does_not_double_the_events(ann, bob, group):
    receiver = bob.connect(group)
    receiver.join(group)
    ann.connect(group).push("position", build_position())
    assert len(receiver.list_events("position")) == 1


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ("not json", 1007),
        ('["1","1","phoenix"]', 1007),
        ("[" * 2000, 1007),
        (b"\x00\x01", 1007),
        ("x" * (MAX_FRAME_BYTES + 1), 1009),
    ],
    ids=["text", "short array", "deep array", "binary", "oversized"],
)
def test_bad_frame_closes_only_its_socket(bob, group, assert_sos_arrives, frame, expected_code):
    socket = bob.connect(group)
    socket.websocket.send(frame)
    assert socket.wait_for_close_code() == expected_code
    assert_sos_arrives()


def test_flood_closes_only_its_socket(bob, group, assert_sos_arrives):
    socket = bob.connect(group)
    with suppress(ConnectionClosed):
        for _ in range(FRAME_BURST_SIZE * 5):
            socket.send("position", build_position())
    assert socket.wait_for_close_code() == 4429
    assert_sos_arrives()


def test_connections_and_joins_are_rate_limited(bob, group, settings):
    settings.channel_limit_per_user = 2
    assert bob.connect(group).join(group)["errorCode"] == "rate_limited"
    assert bob.connect().wait_for_close_code() == 4429


def test_stalled_receiver_is_dropped_and_delays_no_one(
    client, register, redis, settings, assert_sos_arrives
):
    hunter = register("Cy")
    stalled_group = hunter.create_group()
    tcp_socket = sockets.socket()
    tcp_socket.setsockopt(sockets.SOL_SOCKET, sockets.SO_RCVBUF, 4096)
    tcp_socket.connect(("127.0.0.1", client.base_url.port))
    hunter.connect(stalled_group, sock=tcp_socket, max_queue=1)
    channel = f"{settings.redis_key_prefix}:group:{stalled_group['id']}"

    def publish_frames(frame_count):
        """Return the number of workers that still subscribe to the stalled socket's group."""
        return [redis.publish(channel, f' ["{"x" * 8000}"]') for _ in range(frame_count)][-1]

    # 7 MB exceeds the kernel's buffers, and stays below the queue's size.
    assert publish_frames(SEND_QUEUE_SIZE - 100) == 1
    assert_sos_arrives()
    wait_until(lambda: publish_frames(50) == 0)
    assert_sos_arrives()
