import uuid
from functools import partial

import pytest

from app.cleanup import delete_expired_data
from tests.support.channel import format_time, measure_age_s
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.hunters import get_refusal
from tests.support.jobs import run_jobs

FIX = {"lat": 35.28473, "lon": -111.63211}


@pytest.fixture
def sos():
    return FIX | {"id": str(uuid.uuid4())}


@pytest.fixture
def alert_path(bob, group, sos):
    """The path of an open alert from Bob."""
    bob.call("POST", f"{group['path']}/sos", sos)
    return f"{group['path']}/sos/{sos['id']}"


def test_sos_from_a_hidden_member_reaches_another_worker(ann, bob, group, second_client):
    receiver, sender = bob.connect(group, second_client), ann.connect(group)
    sender.push("hidden", {"hidden": True})
    sender.push("sos", FIX)
    expected = FIX | {"userId": ann.id, "displayName": "Ann", "groupId": group["id"]}
    assert expected.items() <= receiver.wait_for("sos").items()


def test_sos_does_not_unhide(ann, bob, group):
    ann.call("PUT", "/sharing", {"groupId": None})
    ann.call("POST", f"{group['path']}/sos", FIX)
    member = bob.read_member(group, ann)
    assert (member["hidden"], member["position"]) == (True, None)


def test_hidden_member_receives_an_sos(ann, bob, group):
    receiver = bob.connect()
    receiver.join(group, hidden=True)
    ann.call("POST", f"{group['path']}/sos", FIX)
    assert receiver.wait_for("sos")["userId"] == ann.id


def test_sos_needs_no_fix(ann, group):
    alert = ann.connect(group).push("sos", {"lat": None, "lon": None})
    assert (alert["lat"], alert["fixAt"], alert["resolved"]) == (None, None, False)


def test_repeat_supplies_a_missing_position(ann, bob, group, sos):
    receiver = bob.connect(group)
    ann.call("POST", f"{group['path']}/sos", {"id": sos["id"]})
    ann.call("POST", f"{group['path']}/sos", sos)
    assert receiver.wait_for("sos_updated")["lat"] == FIX["lat"]


@pytest.mark.parametrize(
    ("stored_fix_age_ms", "repeat_fix_age_ms", "expected_lat"),
    [(3_600_000, 0, 36), (3_600_000, 3_600_000, FIX["lat"]), (1000, 0, FIX["lat"])],
)
def test_repeat_replaces_only_an_outdated_position_with_a_current_one(
    ann, group, sos, stored_fix_age_ms, repeat_fix_age_ms, expected_lat
):
    path = f"{group['path']}/sos"
    ann.call("POST", path, sos | {"ageMs": 0, "fixAgeMs": stored_fix_age_ms})
    alert = ann.call("POST", path, sos | {"lat": 36, "ageMs": 0, "fixAgeMs": repeat_fix_age_ms})
    assert alert["lat"] == expected_lat


def test_one_id_over_both_transports_and_workers_is_one_alert(ann, bob, group, sos, second_client):
    receiver = bob.connect(group)
    post = partial(ann.call, "POST", f"{group['path']}/sos", sos, client=second_client)
    alerts = run_concurrently([partial(ann.connect(group).push, "sos", sos), post, post, post])
    assert alerts == [alerts[0]] * 4
    assert receiver.list_events("sos") == [alerts[0]]


def test_another_member_cannot_reuse_an_id(ann, group, sos, alert_path):
    assert get_refusal(ann.request("POST", f"{group['path']}/sos", sos)) == (409, "alert_id_taken")


def test_queued_sos_keeps_its_times_despite_a_wrong_clock(ann, group):
    times = {"at": format_time(hours=3), "ageMs": 600_000, "fixAgeMs": 900_000}
    alert = ann.call("POST", f"{group['path']}/sos", FIX | times)
    assert 600 <= measure_age_s(alert["at"]) < 660
    assert 900 <= measure_age_s(alert["fixAt"]) < 960


@pytest.mark.parametrize("times", [{"ageMs": -5}, {"ageMs": 1e300}, {"at": "0001-01-01T00:00:00Z"}])
def test_implausible_time_does_not_block_an_sos(ann, group, times):
    assert ann.request("POST", f"{group['path']}/sos", FIX | times).status_code == 200


def test_open_alert_is_replayed_on_join(ann, group, sos, alert_path):
    assert [alert["id"] for alert in ann.connect(group).snapshot["alerts"]] == [sos["id"]]


def test_sender_learns_who_has_seen_it_and_who_is_on_the_way(ann, bob, group, alert_path):
    sender = bob.connect(group)
    ann.call("PUT", f"{alert_path}/receipt", {})
    ann.call("PUT", f"{alert_path}/receipt", {"onTheWay": True})
    assert [alert["receipts"] for alert in sender.list_events("sos_updated")] == [
        [{"userId": ann.id, "displayName": "Ann", "onTheWay": on_the_way}]
        for on_the_way in (False, True)
    ]


def test_repeated_seen_keeps_on_the_way(ann, alert_path):
    ann.call("PUT", f"{alert_path}/receipt", {"onTheWay": True})
    assert ann.call("PUT", f"{alert_path}/receipt", {})["receipts"][0]["onTheWay"] is True


@pytest.mark.parametrize("resolver", ["bob", "ann"], ids=["sender", "leader"])
def test_sender_or_leader_resolves(request, ann, group, alert_path, resolver):
    receiver = ann.connect(group)
    request.getfixturevalue(resolver).call("POST", f"{alert_path}/resolve")
    assert receiver.wait_for("sos_updated")["resolved"] is True
    assert ann.call("GET", f"{group['path']}/sos") == []


def test_other_member_cannot_resolve(group, alert_path, register):
    member = register("Cy")
    member.join_group(group)
    response = member.request("POST", f"{alert_path}/resolve")
    assert get_refusal(response) == (403, "sender_or_leader_required")


def test_alert_is_not_reachable_through_another_group(sos, alert_path, register):
    outsider = register("Cy")
    path = f"{outsider.create_group()['path']}/sos/{sos['id']}/resolve"
    assert get_refusal(outsider.request("POST", path)) == (404, "alert_not_found")


def test_resolved_alert_loses_its_position_and_stays_resolved(
    bob, group, sos, alert_path, engine, settings
):
    bob.call("POST", f"{alert_path}/resolve")
    execute_sql(engine, "UPDATE sos_alerts SET resolved_at = now() - interval '25 hours'")
    run_jobs(settings, delete_expired_data)
    alert = bob.call("POST", f"{group['path']}/sos", sos)
    assert (alert["resolved"], alert["lat"]) == (True, None)
