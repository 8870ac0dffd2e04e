from tests.support.channel import build_position
from tests.support.database import execute_sql
from tests.support.waiting import wait_until


def test_logs_hold_no_token_coordinate_or_query_string(ann, group, api_process, engine):
    api_process.start()
    api_process.wait_for_port()
    ann.client = api_process.client
    ann.call("GET", "/places?q=Schultz&lat=35.28473&lon=-111.63211")
    socket = ann.connect(group)
    socket.push("position", build_position())

    # PostgreSQL quotes the failing row in the message of a constraint violation.
    execute_sql(engine, "ALTER TABLE sos_alerts ADD CONSTRAINT fault CHECK (false)")
    try:
        channel_response = socket.push("sos", build_position())
        http_response = ann.request("POST", f"{group['path']}/sos", build_position())
    finally:
        execute_sql(engine, "ALTER TABLE sos_alerts DROP CONSTRAINT fault")
    assert channel_response["errorCode"] == http_response.json()["errorCode"] == "internal_error"

    wait_until(lambda: api_process.log_path.read_text().count("\nIntegrityError") == 2)
    log = api_process.log_path.read_text()
    assert "GET /places" in log
    secrets = [ann.token, "bearer.phx", "35.28", "111.63", "Schultz", "vsn="]
    assert [secret for secret in secrets if secret in log] == []
