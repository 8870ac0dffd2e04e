import pytest

from tests.support.channel import build_position, format_time, measure_age_s


def list_latitudes(socket):
    return [position["lat"] for position in socket.list_events("position")]


def test_position_reaches_a_member_on_another_worker(ann, bob, group, second_client):
    receiver = bob.connect(group, second_client)
    ann.connect(group).push("position", build_position(headingDeg=90, batteryLevel=0.15))
    expected = {"userId": ann.id, "lat": 35.28473, "headingDeg": 90, "batteryLevel": 0.15}
    assert expected.items() <= receiver.wait_for("position").items()


def test_sender_identity_comes_from_the_token(ann, bob, group):
    receiver = bob.connect(group)
    ann.connect(group).push("position", build_position(userId=bob.id))
    assert receiver.wait_for("position")["userId"] == ann.id


def test_position_is_not_echoed_to_its_sender(ann, group):
    sender = ann.connect(group)
    sender.push("position", build_position())
    assert list_latitudes(sender) == []


def test_position_stays_in_its_group(ann, group, register):
    outsider = register("Cy")
    receiver = outsider.connect(outsider.create_group())
    ann.connect(group).push("position", build_position())
    assert list_latitudes(receiver) == []


def test_late_joiner_sees_the_last_position(ann, bob, group):
    sender = ann.connect(group)
    sender.push("position", build_position(lat=35.1))
    sender.push("position", build_position(lat=35.2))
    assert bob.read_member(group, ann)["position"]["lat"] == 35.2


@pytest.mark.parametrize("ages", [{}, {"fixAgeMs": 0}], ids=["no age", "understated age"])
def test_older_position_does_not_replace_a_newer_one(ann, bob, group, ages):
    receiver, sender = bob.connect(group), ann.connect(group)
    sender.push("position", build_position(lat=35.5, **ages))
    sender.push("position", build_position(lat=35.1, at=format_time(minutes=-4), **ages))
    assert list_latitudes(receiver) == [35.5]
    assert bob.read_member(group, ann)["position"]["lat"] == 35.5


def test_positions_resume_after_the_phone_clock_is_set_back(ann, bob, group):
    receiver, sender = bob.connect(group), ann.connect(group)
    sender.push("position", build_position(lat=35.1, at=format_time(hours=1), fixAgeMs=100_000))
    sender.push("position", build_position(lat=35.2, fixAgeMs=0))
    assert list_latitudes(receiver) == [35.1, 35.2]


@pytest.mark.parametrize("clock_error_min", [-10, 10])
def test_wrong_phone_clock_does_not_change_the_age(ann, bob, group, clock_error_min):
    position = build_position(at=format_time(minutes=clock_error_min), fixAgeMs=1000)
    ann.connect(group).push("position", position)
    assert 1 <= measure_age_s(bob.read_member(group, ann)["position"]["at"]) < 60


def test_queued_position_keeps_its_age(ann, bob, group):
    receiver = bob.connect(group)
    ann.connect(group).push("position", build_position(fixAgeMs=20 * 60_000))
    assert receiver.wait_for("position")["fixAgeMs"] == 20 * 60_000


def test_future_time_without_an_age_is_clamped(ann, bob, group):
    ann.connect(group).push("position", build_position(at=format_time(days=1)))
    assert 0 <= measure_age_s(bob.read_member(group, ann)["position"]["at"]) < 60


def test_position_expires_24_hours_after_its_fix(ann, group, redis, settings):
    ann.connect(group).push("position", build_position(fixAgeMs=3_600_000))
    [key] = redis.scan_iter(f"{settings.redis_key_prefix}:position:*", count=1000)
    assert redis.ttl(key) == pytest.approx(23 * 3600, abs=60)


def test_position_older_than_24_hours_is_dropped(ann, bob, group):
    receiver = bob.connect(group)
    ann.connect(group).push("position", build_position(fixAgeMs=25 * 3_600_000))
    assert list_latitudes(receiver) == []


@pytest.mark.parametrize("fields", [{"lat": 91}, {"lon": None}, {"lat": float("nan")}, {"at": "x"}])
def test_invalid_position_is_refused(ann, group, fields):
    response = ann.connect(group).push("position", build_position(**fields))
    assert response["errorCode"] == "invalid_request"
