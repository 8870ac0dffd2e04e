import re
from functools import partial

import pytest

from app.groups.service import MAX_GROUPS_PER_USER
from tests.support.channel import build_position
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.hunters import get_refusal


def test_creator_leads_a_group_with_an_unambiguous_code(ann):
    group = ann.create_group()
    assert group["ownerId"] == ann.id
    assert re.fullmatch(r"[A-HJ-NP-Z2-9]{6}", group["joinCode"])


def test_join_code_ignores_case_and_spaces(ann, bob):
    group = ann.create_group()
    code = group["joinCode"].lower()
    assert bob.join_group({"joinCode": f" {code[:3]} {code[3:]} "}).json()["id"] == group["id"]


def test_unknown_join_code_is_refused(bob):
    assert get_refusal(bob.join_group({"joinCode": "000000"})) == (404, "join_code_not_found")


def test_join_attempts_are_limited_across_workers(bob, second_client, settings):
    for _ in range(settings.join_limit_per_user):
        bob.join_group({"joinCode": "000000"})
    response = bob.request("POST", "/groups/join", {"joinCode": "000000"}, second_client)
    assert get_refusal(response) == (429, "rate_limited")


def test_joining_twice_is_harmless(bob, group):
    assert bob.join_group(group).status_code == 200
    assert len(bob.connect(group).snapshot["members"]) == 2


def test_concurrent_joins_from_one_address_stop_at_25_members(ann, register, second_client):
    group = ann.create_group()
    hunters = [register(f"Hunter{index}") for index in range(30)]
    for hunter in hunters[::2]:
        hunter.client = second_client
    responses = run_concurrently([partial(hunter.join_group, group) for hunter in hunters])
    refusals = [get_refusal(response) for response in responses if not response.is_success]
    assert refusals == [(409, "group_full")] * 6
    assert len(ann.connect(group).snapshot["members"]) == 25


def test_groups_per_user_are_limited(ann):
    for _ in range(MAX_GROUPS_PER_USER):
        ann.create_group()
    assert get_refusal(ann.request("POST", "/groups", {"name": "x"})) == (409, "too_many_groups")


def test_list_holds_only_the_callers_groups(ann, bob, group):
    ann.create_group("Turkey")
    assert [item["name"] for item in bob.call("GET", "/groups")] == ["Elk camp"]


def test_rename_reaches_members(ann, bob, group):
    receiver = bob.connect(group)
    ann.call("PATCH", group["path"], {"name": "Deer camp"})
    assert receiver.wait_for("presence", lambda event: event["group"]["name"] == "Deer camp")


def test_replaced_code_no_longer_joins(ann, group, register):
    replaced = ann.call("POST", f"{group['path']}/join-code")
    newcomer = register("Cy")
    assert newcomer.join_group(group).status_code == 404
    assert newcomer.join_group(replaced).status_code == 200


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("POST", "/join-code"), ("DELETE", "/members/{ann}")]
)
def test_only_the_leader_manages_the_group(ann, bob, group, method, suffix):
    response = bob.request(method, group["path"] + suffix.format(ann=ann.id), {"name": "Mine"})
    assert get_refusal(response) == (403, "leader_required")


def test_longest_standing_member_succeeds_the_leader(ann, bob, group, register):
    register("Cy").join_group(group)
    ann.call("DELETE", f"{group['path']}/membership")
    assert bob.call("GET", "/groups")[0]["ownerId"] == bob.id


def test_last_member_deletes_the_group(ann, bob, group, engine):
    ann.call("DELETE", f"{group['path']}/membership")
    bob.call("DELETE", f"{group['path']}/membership")
    assert execute_sql(engine, "SELECT id FROM groups") == []


def test_removal_cuts_the_live_channel_on_another_worker(ann, bob, group, second_client):
    removed, leader = bob.connect(group, second_client), ann.connect(group)
    ann.call("DELETE", f"{group['path']}/members/{bob.id}")
    leader.push("position", build_position())
    assert removed.wait_for("phx_close") == {}
    assert removed.list_events("position") == []


def test_removal_replaces_the_code_without_telling_the_removed_member(ann, bob, group):
    removed = bob.connect(group)
    ann.call("DELETE", f"{group['path']}/members/{bob.id}")
    seen_codes = {event["group"]["joinCode"] for event in removed.list_events("presence")}
    assert seen_codes == {group["joinCode"]}
    assert bob.join_group(group).status_code == 404


def test_member_who_returns_has_no_old_position(ann, bob, group):
    bob.connect(group).push("position", build_position())
    bob.call("DELETE", f"{group['path']}/membership")
    bob.join_group(group)
    assert ann.read_member(group, bob)["position"] is None


def test_presence_follows_connections_on_another_worker(ann, bob, group, second_client):
    sender = bob.connect(group, second_client)
    receiver = ann.connect(group)
    assert receiver.wait_for_member(bob, online=True)
    sender.close()
    assert receiver.wait_for_member(bob, online=False)


def test_member_stays_online_while_one_of_two_sockets_is_joined(ann, bob, group):
    first, _second = bob.connect(group), bob.connect(group)
    first.push("phx_leave", {})
    assert ann.read_member(group, bob)["online"] is True
