from sqlmodel import SQLModel

from tests.support.channel import build_position, format_time
from tests.support.database import execute_sql
from tests.support.hunters import get_refusal, sign_in

NEW_PASSWORD = {"password": "a new password"}


def test_password_can_be_set_after_a_magic_link(client, ann):
    ann.confirm_email()
    ann.call("PUT", "/account/password", NEW_PASSWORD)
    assert sign_in(client, ann.email, "a new password").status_code == 200
    assert sign_in(client, ann.email).status_code == 401


def test_password_cannot_be_set_without_a_magic_link(ann):
    response = ann.request("PUT", "/account/password", NEW_PASSWORD)
    assert get_refusal(response) == (403, "magic_link_required")


def test_password_cannot_be_set_long_after_a_magic_link(ann, engine):
    ann.confirm_email()
    execute_sql(
        engine,
        "UPDATE auth_sessions SET password_reset_until = password_reset_until - interval '15 min'",
    )
    assert ann.request("PUT", "/account/password", NEW_PASSWORD).status_code == 403


def test_new_password_signs_out_other_devices_only(ann, group):
    other_device = ann.connect(group)
    ann.confirm_email()
    ann.call("PUT", "/account/password", NEW_PASSWORD)
    assert other_device.wait_for_close_code() == 4401
    assert ann.request("GET", "/account").status_code == 200


def test_new_display_name_reaches_the_group(ann, bob, group):
    receiver = bob.connect(group)
    ann.call("PATCH", "/account", {"displayName": " Ann  O'Neil "})
    assert receiver.wait_for_member(ann, displayName="Ann O'Neil")


def test_deletion_removes_all_data_of_the_account(ann, bob, group, engine, redis, settings):
    ann.connect(group).push("position", build_position())
    ann.call("PUT", f"{group['path']}/return-deadline", {"returnDeadline": format_time(hours=1)})
    ann.call("POST", f"{group['path']}/sos", {"lat": 35.2, "lon": -111.6})
    ann.share_plan(group)
    ann.call("DELETE", "/account")

    rows = [execute_sql(engine, f"SELECT * FROM {name}") for name in SQLModel.metadata.tables]
    assert bob.id in str(rows)
    assert ann.id not in str(rows)
    assert list(redis.scan_iter(f"{settings.redis_key_prefix}:*{ann.id}*", count=1000)) == []
    assert list(settings.plan_directory.rglob("*.gpx")) == []


def test_deletion_removes_plans_from_groups_that_the_account_left(ann, group, settings):
    ann.share_plan(group)
    ann.call("DELETE", f"{group['path']}/membership")
    ann.call("DELETE", "/account")
    assert list(settings.plan_directory.rglob("*.gpx")) == []


def test_deletion_closes_the_accounts_sockets(ann, group):
    socket = ann.connect(group)
    ann.call("DELETE", "/account")
    assert socket.wait_for_close_code() == 4401


def test_deletion_passes_leadership_on(ann, bob, group):
    ann.call("DELETE", "/account")
    assert bob.call("GET", "/groups")[0]["ownerId"] == bob.id
