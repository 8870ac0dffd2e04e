import pytest

from app.mail.jobs import send_due_emails
from app.sos.errors import AlertNotFoundError
from tests.support.database import execute_sql
from tests.support.jobs import run_jobs


@pytest.fixture
def raise_alert(ann, group):
    def post_sos():
        alert = ann.call("POST", f"{group['path']}/sos", {"lat": 35.28473, "lon": -111.63211})
        return f"{group['path']}/sos/{alert['id']}"

    return post_sos


@pytest.fixture
def send_emails(settings, smtp):
    def run_email_job():
        run_jobs(settings, send_due_emails)
        return [message for message in smtp.messages if message["Subject"].startswith("SOS")]

    return run_email_job


def test_member_who_has_not_seen_the_alert_is_mailed_once(ann, bob, raise_alert, send_emails):
    ann.confirm_email()
    bob.confirm_email()
    raise_alert()
    send_emails()
    [message] = send_emails()
    assert (message["To"], message["Subject"]) == (bob.email, "SOS from Ann")
    assert "35.28473, -111.63211" in message.get_content()


def test_email_waits_for_the_delay(bob, raise_alert, send_emails, settings):
    settings.sos_email_delay_s = 600
    bob.confirm_email()
    raise_alert()
    assert send_emails() == []


def test_unconfirmed_address_is_not_mailed(raise_alert, send_emails):
    raise_alert()
    assert send_emails() == []


def test_member_who_has_seen_the_alert_is_not_mailed(bob, raise_alert, send_emails):
    bob.confirm_email()
    bob.call("PUT", f"{raise_alert()}/receipt", {})
    assert send_emails() == []


def test_resolved_alert_is_not_mailed(ann, bob, raise_alert, send_emails):
    bob.confirm_email()
    ann.call("POST", f"{raise_alert()}/resolve")
    assert send_emails() == []


def test_removed_member_is_not_mailed(ann, bob, group, raise_alert, send_emails):
    bob.confirm_email()
    raise_alert()
    ann.call("DELETE", f"{group['path']}/members/{bob.id}")
    assert send_emails() == []


@pytest.mark.parametrize("name", ["Ann\r\nBcc: cy@example.com", "=?utf-8?q?A=0D=0ABcc:_x?=", "Añn"])
def test_display_name_stays_text_in_the_subject(ann, bob, raise_alert, send_emails, name):
    bob.confirm_email()
    stored_name = ann.call("PATCH", "/account", {"displayName": name})["displayName"]
    raise_alert()
    [message] = send_emails()
    assert message["Bcc"] is None
    assert message["Subject"].replace("= ?", "=?") == f"SOS from {stored_name}"


def test_email_is_retried_after_an_smtp_outage(bob, raise_alert, send_emails, smtp, engine):
    bob.confirm_email()
    smtp.stop()
    raise_alert()
    assert send_emails() == []
    smtp.start()
    execute_sql(engine, "UPDATE alert_emails SET due_at = due_at - interval '2 minutes'")
    assert len(send_emails()) == 1


def test_email_that_cannot_be_composed_does_not_block_others(bob, raise_alert, send_emails, engine):
    bob.confirm_email()
    raise_alert()
    execute_sql(engine, "DELETE FROM sos_alerts")
    raise_alert()
    with pytest.raises(AlertNotFoundError):
        send_emails()
    assert len(send_emails()) == 1
