from functools import partial

import pytest

from tests.support.channel import build_position
from tests.support.concurrency import run_concurrently
from tests.support.hunters import get_refusal

HIDE = {"hidden": True}
UNHIDE = {"hidden": False}


@pytest.fixture
def other_group(ann, bob, group):
    other_group = bob.create_group("Turkey")
    ann.join_group(other_group)
    return other_group


def test_hide_reaches_a_member_on_another_worker(ann, bob, group, second_client):
    receiver = bob.connect(group, second_client)
    ann.connect(group).push("hidden", HIDE)
    assert receiver.wait_for("hidden") == {"userId": ann.id, "hidden": True}


def test_hide_deletes_the_stored_position(ann, bob, group):
    sender = ann.connect(group)
    sender.push("position", build_position())
    sender.push("hidden", HIDE)
    sender.push("hidden", UNHIDE)
    assert bob.read_member(group, ann)["position"] is None


def test_position_from_a_hidden_member_is_refused(ann, bob, group, second_client):
    receiver, sender = bob.connect(group), ann.connect(group, second_client)
    ann.call("PUT", "/sharing", {"groupId": None})
    assert sender.push("position", build_position())["errorCode"] == "member_hidden"
    assert receiver.list_events("position") == []


def test_unhide_lets_positions_through_again(ann, bob, group):
    receiver, sender = bob.connect(group), ann.connect(group)
    for payload in [HIDE, UNHIDE] * 3:
        sender.push("hidden", payload)
    sender.push("position", build_position())
    assert len(receiver.list_events("position")) == 1


def test_join_can_hide(ann, bob, group):
    receiver = bob.connect(group)
    ann.connect().join(group, hidden=True)
    assert receiver.wait_for("hidden") == {"userId": ann.id, "hidden": True}


def test_join_never_unhides(ann, bob, group):
    ann.call("PUT", "/sharing", {"groupId": None})
    ann.connect().join(group, hidden=False)
    assert bob.read_member(group, ann)["hidden"] is True


def test_second_membership_starts_hidden(ann, bob, other_group):
    assert bob.read_member(other_group, ann)["hidden"] is True


def test_hidden_join_of_one_group_keeps_sharing_with_another(ann, bob, group, other_group):
    ann.connect().join(other_group, hidden=True)
    assert bob.read_member(group, ann)["hidden"] is False


def test_hide_on_any_topic_hides_in_all_groups(ann, bob, group, other_group):
    ann.connect(other_group).push("hidden", HIDE)
    assert bob.read_member(group, ann)["hidden"] is True


def test_switching_groups_hides_in_the_group_that_was_left(ann, bob, group, other_group):
    receiver = bob.connect(group)
    ann.connect(other_group).push("hidden", UNHIDE)
    assert receiver.wait_for("hidden") == {"userId": ann.id, "hidden": True}
    assert bob.read_member(other_group, ann)["hidden"] is False


def test_delayed_unhide_does_not_undo_a_later_hide(ann, group):
    ann.call("PUT", "/sharing", {"groupId": None, "sequence": 2})
    response = ann.request("PUT", "/sharing", {"groupId": group["id"], "sequence": 1})
    assert get_refusal(response) == (409, "stale_sequence")


def test_hide_applies_whatever_its_sequence(ann, bob, group):
    ann.call("PUT", "/sharing", {"groupId": group["id"], "sequence": 2})
    ann.call("PUT", "/sharing", {"groupId": None, "sequence": 1})
    assert bob.read_member(group, ann)["hidden"] is True


def test_hide_wins_against_positions_in_flight_on_another_worker(ann, bob, group, second_client):
    def send_until_hidden(socket):
        for _ in range(80):
            if socket.push("position", build_position()):
                return

    for _ in range(8):
        ann.call("PUT", "/sharing", {"groupId": group["id"]})
        receiver = bob.connect(group)
        senders = [ann.connect(group, second_client) for _ in range(3)]
        hide = partial(ann.call, "PUT", "/sharing", {"groupId": None})
        run_concurrently([*(partial(send_until_hidden, sender) for sender in senders), hide])

        receiver.list_events("position")
        names = [name for name, _ in receiver.events]
        assert "position" not in names[names.index("hidden") :]
        assert bob.read_member(group, ann)["position"] is None
