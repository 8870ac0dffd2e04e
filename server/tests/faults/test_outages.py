import signal
import uuid

import pytest
from redis import Redis

from app.realtime.publishing import recover_publications
from tests.support.channel import build_position
from tests.support.database import execute_sql
from tests.support.hunters import get_refusal, sign_in
from tests.support.jobs import run_jobs
from tests.support.waiting import wait_until

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture(params=["postgresql", "redis"])
def outage(request, database_proxy, redis_server):
    """The functions that begin and end an outage."""
    if request.param == "redis":
        return redis_server.kill, redis_server.start
    return database_proxy.interrupt, database_proxy.restore


def test_http_reports_an_outage_and_recovers(client, ann, outage):
    begin_outage, end_outage = outage
    begin_outage()
    assert get_refusal(client.get("/health")) == UNAVAILABLE
    assert get_refusal(sign_in(client, ann.email)) == UNAVAILABLE
    end_outage()
    assert client.get("/health").status_code == 200
    assert sign_in(client, ann.email).status_code == 200


def test_outage_is_not_reported_as_a_bad_token(ann, group, outage):
    begin_outage, end_outage = outage
    begin_outage()
    assert ann.connect().wait_for_close_code() in {1012, 1013}
    end_outage()
    assert ann.connect(group).push("position", build_position()) == {}


def test_positions_flow_while_postgresql_is_down(ann, bob, group, database_proxy):
    receiver, sender = bob.connect(group), ann.connect(group)
    database_proxy.interrupt()
    sender.push("position", build_position())
    assert receiver.wait_for("position")["userId"] == ann.id


def test_sos_is_not_acknowledged_while_postgresql_is_down(ann, group, database_proxy):
    sender = ann.connect(group)
    database_proxy.interrupt()
    assert sender.push("sos", {})["errorCode"] == "service_unavailable"
    database_proxy.restore()
    assert sender.push("sos", {})["userId"] == ann.id


def test_losing_redis_makes_sockets_reconnect(ann, group, redis_server):
    socket = ann.connect(group)
    redis_server.restart()
    assert socket.wait_for_close_code() == 1012


def test_unresponsive_redis_makes_sockets_reconnect(ann, group, redis_server):
    socket = ann.connect(group)
    redis_server.popen.send_signal(signal.SIGSTOP)
    close_code = socket.wait_for_close_code()
    redis_server.popen.send_signal(signal.SIGCONT)
    assert close_code == 1012


def test_sos_across_a_redis_restart_arrives_once(ann, bob, group, redis_server):
    sos = {"id": str(uuid.uuid4())}
    redis_server.kill()
    ann.call("POST", f"{group['path']}/sos", sos)
    redis_server.start()
    receiver = bob.connect(group)
    ann.connect(group).push("sos", sos)
    assert [alert["id"] for alert in receiver.snapshot["alerts"]] == [sos["id"]]
    assert receiver.list_events("sos") == []


def test_sos_across_an_api_restart_arrives_once(ann, bob, group, api_process):
    sos = {"id": str(uuid.uuid4())}
    api_process.start()
    api_process.wait_for_port()
    receiver = bob.connect(group)
    ann.connect(group, api_process.client).send("sos", sos)
    assert receiver.wait_for("sos")["id"] == sos["id"]
    api_process.kill()
    api_process.start()
    api_process.wait_for_port()
    assert ann.connect(group, api_process.client).push("sos", sos)["id"] == sos["id"]
    assert receiver.list_events("sos") == []


def test_unpublished_sos_makes_connected_members_reconnect(
    ann, bob, group, redis_server, engine, settings
):
    receiver = bob.connect(group)
    with Redis.from_url(redis_server.url) as redis:
        redis.execute_command("ACL", "SETUSER", "default", "-publish")
        alert = ann.call("POST", f"{group['path']}/sos", {})
        redis.execute_command("ACL", "SETUSER", "default", "+publish")
    execute_sql(engine, "UPDATE pending_publications SET created_at = now() - interval '6 s'")
    run_jobs(settings, recover_publications)
    assert receiver.wait_for_close_code() == 1012
    assert bob.connect(group).snapshot["alerts"] == [alert]


def test_published_change_leaves_no_marker(ann, group, engine):
    ann.call("POST", f"{group['path']}/sos", {})
    assert execute_sql(engine, "SELECT channel FROM pending_publications") == []


def test_hide_holds_when_redis_loses_its_data(ann, bob, group, redis_server):
    hidden, visible = ann.connect(group), bob.connect(group)
    hidden.push("hidden", {"hidden": True})
    with Redis.from_url(redis_server.url) as redis:
        redis.flushall()
    assert hidden.push("position", build_position())["errorCode"] == "member_hidden"
    assert visible.push("position", build_position()) == {}


def test_hide_holds_when_redis_restores_an_old_snapshot(ann, bob, group, redis_server):
    ann.connect(group).push("position", build_position())
    with Redis.from_url(redis_server.url) as redis:
        redis.save()
    ann.call("PUT", "/sharing", {"groupId": None})
    redis_server.restart()
    assert bob.read_member(group, ann)["position"] is None
    assert ann.connect(group).push("position", build_position())["errorCode"] == "member_hidden"


def test_sign_in_email_works_again_after_an_smtp_outage(client, register, smtp, caplog):
    smtp.stop()
    hunter = register("Cy")
    assert client.post("/auth/magic", json={"email": hunter.email}).status_code == 202
    wait_until(lambda: caplog.text.count("was not sent") == 2)
    smtp.start()
    client.post("/auth/magic", json={"email": hunter.email})
    assert smtp.take_magic_link(hunter.email)
