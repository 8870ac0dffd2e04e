from app.roll_call.jobs import expire_stands
from tests.support.channel import measure_age_s
from tests.support.database import execute_sql
from tests.support.hunters import get_refusal
from tests.support.jobs import run_jobs

STAND = {"name": "North stand", "lat": 35.29, "lon": -111.63}
HOUR_MS = 3_600_000


def test_check_in_reaches_the_group(ann, bob, group):
    receiver = bob.connect(group)
    ann.call("PUT", f"{group['path']}/stand", STAND)
    stand = receiver.list_events("presence")[-1]["members"][0]["stand"]
    assert STAND.items() <= stand.items()


def test_stand_can_be_cleared(ann, bob, group):
    ann.call("PUT", f"{group['path']}/stand", STAND)
    ann.call("DELETE", f"{group['path']}/stand")
    assert bob.read_member(group, ann)["stand"] is None


def test_hide_deletes_the_stand(ann, group, engine):
    ann.call("PUT", f"{group['path']}/stand", STAND)
    ann.call("PUT", "/sharing", {"groupId": None})
    assert execute_sql(engine, "SELECT stand FROM memberships WHERE stand IS NOT NULL") == []


def test_check_in_is_refused_while_hidden(ann, group):
    ann.call("PUT", "/sharing", {"groupId": None})
    response = ann.request("PUT", f"{group['path']}/stand", STAND)
    assert get_refusal(response) == (409, "member_hidden")


def test_queued_check_in_expires_12_hours_after_it_was_made(ann, bob, group, settings):
    ann.call("PUT", f"{group['path']}/stand", STAND | {"ageMs": 11 * HOUR_MS})
    run_jobs(settings, expire_stands)
    assert -3600 <= measure_age_s(bob.read_member(group, ann)["stand"]["expiresAt"]) < -3540


def test_expired_stand_is_deleted(ann, bob, group, settings, engine):
    ann.call("PUT", f"{group['path']}/stand", STAND)
    execute_sql(
        engine, "UPDATE memberships SET stand = jsonb_set(stand, '{expiresAt}', to_jsonb(now()))"
    )
    run_jobs(settings, expire_stands)
    assert bob.read_member(group, ann)["stand"] is None


def test_check_out_clears_the_stand(ann, bob, group):
    ann.call("PUT", f"{group['path']}/stand", STAND)
    ann.call("POST", f"{group['path']}/check-out")
    assert bob.read_member(group, ann)["stand"] is None
