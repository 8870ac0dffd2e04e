from app.roll_call.jobs import save_deadline_positions
from tests.support.channel import build_position, format_time
from tests.support.database import execute_sql
from tests.support.jobs import run_jobs
from tests.support.processes import STARTUP_TIMEOUT_S
from tests.support.waiting import wait_until


def wait_for_sos_email(ann, bob, group):
    """Prove that the worker is running its jobs."""
    ann.call("POST", f"{group['path']}/sos", {})
    wait_until(lambda: bob.smtp.list_messages(bob.email), STARTUP_TIMEOUT_S)
    return bob.smtp.take_message(bob.email)["Subject"]


def test_overdue_alert_survives_a_worker_restart_and_the_loss_of_redis_data(
    ann, bob, group, worker, redis_server, settings, engine, smtp
):
    bob.confirm_email()
    worker.start()
    ann.call("PUT", f"{group['path']}/return-deadline", {"returnDeadline": format_time(hours=1)})
    ann.connect(group).push("position", build_position(lat=35.12345))
    run_jobs(settings, save_deadline_positions)
    wait_for_sos_email(ann, bob, group)
    wait_until(lambda: execute_sql(engine, "SELECT id FROM alert_emails") == [])

    worker.kill()
    redis_server.restart()
    execute_sql(engine, "UPDATE memberships SET return_deadline = return_deadline - interval '1 h'")
    receiver = bob.connect(group)
    worker.start()

    wait_until(lambda: smtp.list_messages(bob.email), STARTUP_TIMEOUT_S)
    assert "35.12345" in smtp.take_message(bob.email).get_content()
    assert wait_for_sos_email(ann, bob, group) == "SOS from Ann"
    [event] = receiver.list_events("return_overdue")
    assert event["position"]["lat"] == 35.12345


def test_worker_recovers_from_outages(ann, bob, group, worker, redis_server, database_proxy):
    bob.confirm_email()
    worker.start()
    wait_for_sos_email(ann, bob, group)
    database_proxy.interrupt()
    wait_until(lambda: "OperationalError" in worker.log_path.read_text())
    redis_server.kill()
    wait_until(lambda: "Restarting arq" in worker.log_path.read_text())
    redis_server.start()
    database_proxy.restore()
    assert wait_for_sos_email(ann, bob, group) == "SOS from Ann"


def test_worker_exits_cleanly_on_sigterm(ann, bob, group, worker):
    bob.confirm_email()
    worker.start()
    wait_for_sos_email(ann, bob, group)
    worker.popen.terminate()
    assert worker.popen.wait(STARTUP_TIMEOUT_S) == 0
