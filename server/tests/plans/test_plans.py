import pytest

from app.plans.service import MAX_FILE_BYTES, MAX_PLANS_PER_GROUP
from tests.support.hunters import GPX, get_refusal


def list_files(settings):
    return list(settings.plan_directory.rglob("*.gpx"))


def test_members_are_told_of_a_plan(ann, bob, group):
    receiver = bob.connect(group)
    plan = ann.share_plan(group).json()
    assert receiver.wait_for("plans") == {"plans": [plan]}


def test_late_joiner_sees_the_plans(ann, bob, group):
    plan = ann.share_plan(group).json()
    assert bob.connect(group).snapshot["plans"] == [plan]


def test_member_downloads_the_same_bytes(ann, bob, group):
    plan = ann.share_plan(group).json()
    assert bob.request("GET", f"{group['path']}/plans/{plan['id']}/file").content == GPX


def test_newer_version_replaces_the_plan(ann, group, settings):
    first = ann.share_plan(group).json()
    ann.share_plan(group, content=b"<gpx/>")
    [plan] = ann.call("GET", f"{group['path']}/plans")
    assert (plan["id"], plan["version"]) == (first["id"], 2)
    assert [path.read_bytes() for path in list_files(settings)] == [b"<gpx/>"]


def test_same_name_from_another_member_is_another_plan(ann, bob, group):
    assert ann.share_plan(group).json()["id"] != bob.share_plan(group).json()["id"]


@pytest.mark.parametrize(
    "content",
    [b"\xef\xbb\xbf" + GPX, GPX.decode().encode("utf-16"), GPX.ljust(MAX_FILE_BYTES)],
    ids=["byte order mark", "UTF-16", "largest"],
)
def test_valid_file_is_accepted(ann, group, content):
    assert ann.share_plan(group, content=content).json()["sizeBytes"] == len(content)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        GPX[:-3],
        b"<kml/>",
        b'<?xml version="1.0" encoding="unknown"?><gpx/>',
        b'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>',
    ],
)
def test_invalid_file_is_refused(ann, group, content):
    assert get_refusal(ann.share_plan(group, content=content)) == (422, "invalid_gpx")


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_oversized_file_is_refused(ann, group, excess_bytes):
    response = ann.share_plan(group, content=GPX.ljust(MAX_FILE_BYTES + excess_bytes))
    assert get_refusal(response) == (413, "payload_too_large")


def test_full_group_takes_new_versions_but_no_new_plan(ann, group):
    for index in range(MAX_PLANS_PER_GROUP):
        ann.share_plan(group, f"Plan {index}")
    assert get_refusal(ann.share_plan(group, "Another")) == (409, "too_many_plans")
    assert ann.share_plan(group, "Plan 0").json()["version"] == 2


@pytest.mark.parametrize("deleter", ["bob", "ann"], ids=["sender", "leader"])
def test_sender_or_leader_deletes(request, bob, group, settings, deleter):
    plan = bob.share_plan(group).json()
    request.getfixturevalue(deleter).call("DELETE", f"{group['path']}/plans/{plan['id']}")
    assert bob.call("GET", f"{group['path']}/plans") == []
    assert list_files(settings) == []


def test_other_member_cannot_delete(ann, bob, group):
    response = bob.request("DELETE", f"{group['path']}/plans/{ann.share_plan(group).json()['id']}")
    assert get_refusal(response) == (403, "sender_or_leader_required")


def test_plan_is_not_reachable_through_another_group(ann, group, register):
    outsider = register("Cy")
    path = f"{outsider.create_group()['path']}/plans/{ann.share_plan(group).json()['id']}/file"
    assert get_refusal(outsider.request("GET", path)) == (404, "plan_not_found")


def test_files_are_deleted_with_the_group(ann, settings):
    group = ann.create_group()
    ann.share_plan(group)
    ann.call("DELETE", f"{group['path']}/membership")
    assert list(settings.plan_directory.iterdir()) == []
