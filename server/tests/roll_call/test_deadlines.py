from functools import partial

import pytest

from app.mail.jobs import send_due_emails
from app.roll_call.jobs import announce_overdue_members, expire_check_outs, save_deadline_positions
from tests.support.channel import build_position, format_time
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.hunters import get_refusal
from tests.support.jobs import run_jobs


@pytest.fixture
def set_deadline(ann, group):
    path = f"{group['path']}/return-deadline"
    return lambda time: ann.request("PUT", path, {"returnDeadline": time})


@pytest.fixture
def run_overdue_jobs(settings):
    return partial(run_jobs, settings, announce_overdue_members, send_due_emails)


@pytest.fixture
def receiver(bob, group):
    bob.confirm_email()
    return bob.connect(group)


def test_future_deadline_is_shown_and_not_overdue(ann, receiver, set_deadline, run_overdue_jobs):
    set_deadline(format_time(hours=1))
    run_overdue_jobs()
    assert receiver.list_events("return_overdue") == []
    assert receiver.list_events("presence")[-1]["members"][0]["returnDeadline"] is not None


def test_deadline_is_converted_to_utc(ann, bob, group, set_deadline):
    date = format_time(days=2)[:10]
    set_deadline(f"{date}T10:30:00-07:00")
    assert bob.read_member(group, ann)["returnDeadline"] == f"{date}T17:30:00Z"


def test_deadline_beyond_30_days_is_refused(set_deadline):
    assert get_refusal(set_deadline(format_time(days=31))) == (422, "invalid_request")


def test_overdue_event_and_email_carry_the_last_position(
    ann, bob, group, receiver, set_deadline, run_overdue_jobs, smtp
):
    set_deadline(format_time(seconds=-1))
    ann.connect(group).push("position", build_position(lat=35.12345))
    run_overdue_jobs()
    event = receiver.wait_for("return_overdue")
    assert (event["userId"], event["position"]["lat"]) == (ann.id, 35.12345)
    assert "35.12345, -111.63211" in smtp.take_message(bob.email).get_content()


def test_concurrent_workers_and_a_repeated_request_alert_once(
    bob, receiver, set_deadline, run_overdue_jobs, smtp
):
    deadline = format_time(seconds=-1)
    set_deadline(deadline)
    run_concurrently([run_overdue_jobs] * 3)
    set_deadline(deadline)
    run_overdue_jobs()
    assert len(receiver.list_events("return_overdue")) == 1
    assert len(smtp.list_messages(bob.email)) == 1


def test_new_deadline_can_become_overdue_again(receiver, set_deadline, run_overdue_jobs):
    for _ in range(2):
        set_deadline(format_time(seconds=-1))
        run_overdue_jobs()
    assert len(receiver.list_events("return_overdue")) == 2


def test_open_overdue_alert_is_replayed_on_join(ann, bob, group, set_deadline, run_overdue_jobs):
    set_deadline(format_time(seconds=-1))
    run_overdue_jobs()
    assert bob.connect(group).wait_for("return_overdue")["userId"] == ann.id


@pytest.mark.parametrize("call", [("POST", "check-out"), ("DELETE", "return-deadline")])
def test_clearing_the_deadline_closes_the_alert(
    ann, bob, group, set_deadline, settings, smtp, call
):
    bob.confirm_email()
    set_deadline(format_time(seconds=-1))
    run_jobs(settings, announce_overdue_members)
    ann.call(call[0], f"{group['path']}/{call[1]}")
    run_jobs(settings, announce_overdue_members, send_due_emails)
    assert bob.connect(group).list_events("return_overdue") == []
    assert smtp.list_messages(bob.email) == []


def test_hide_deletes_the_saved_position_and_keeps_the_deadline(
    ann, bob, group, receiver, set_deadline, run_overdue_jobs, settings, smtp
):
    set_deadline(format_time(seconds=-1))
    ann.connect(group).push("position", build_position())
    run_jobs(settings, save_deadline_positions)
    ann.call("PUT", "/sharing", {"groupId": None})
    run_overdue_jobs()
    assert receiver.wait_for("return_overdue")["position"] is None
    assert "35.28473" not in smtp.take_message(bob.email).get_content()


def test_check_out_marks_the_member_as_out_for_12_hours(ann, bob, group, engine, settings):
    ann.call("POST", f"{group['path']}/check-out")
    run_jobs(settings, expire_check_outs)
    assert bob.read_member(group, ann)["checkedOutAt"] is not None
    execute_sql(engine, "UPDATE memberships SET checked_out_at = checked_out_at - interval '12 h'")
    run_jobs(settings, expire_check_outs)
    assert bob.read_member(group, ann)["checkedOutAt"] is None


def test_new_deadline_ends_the_check_out(ann, bob, group, set_deadline):
    ann.call("POST", f"{group['path']}/check-out")
    set_deadline(format_time(hours=1))
    assert bob.read_member(group, ann)["checkedOutAt"] is None
