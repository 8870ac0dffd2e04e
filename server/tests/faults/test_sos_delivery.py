"""1,000 alerts over links that drop at random, while Redis and an API worker restart."""

import random
import uuid
from contextlib import suppress
from functools import partial

import httpx
from websockets.exceptions import WebSocketException

from app.realtime.publishing import recover_publications
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.jobs import run_jobs

SENDER_COUNT = 4
ALERTS_PER_SENDER = 250
LINK_ERRORS = (OSError, WebSocketException, httpx.TransportError)


def send_until_stored(hunter, group, clients, random_source, sos):
    """Retry as the app's outbox does. Some acknowledgements are lost on the way back."""
    while True:
        client = random_source.choice(clients)
        with suppress(*LINK_ERRORS):
            if random_source.random() < 0.05:
                socket = hunter.connect(client=client)
                socket.topic = f"group:{group['id']}"
                socket.send("phx_join", {})
                socket.send("sos", sos)
                socket.close()
                continue
            response = hunter.request("POST", f"{group['path']}/sos", sos, client)
            if response.is_success and random_source.random() > 0.1:
                return


class Receiver:
    """Rejoins after each disconnection, and records what every connection delivered."""

    def __init__(self, hunter, group):
        self._hunter, self._group = hunter, group
        self._sockets = [hunter.connect(group, max_size=None)]

    def read_pending_events(self):
        try:
            self._sockets[-1].list_events("sos")
        except WebSocketException:
            self._sockets.append(self._hunter.connect(self._group, max_size=None))

    def list_live_ids(self):
        events = [event for socket in self._sockets for event in socket.events]
        return [payload["id"] for name, payload in events if name == "sos"]

    def list_replayed_ids(self):
        return [alert["id"] for socket in self._sockets for alert in socket.snapshot["alerts"]]


def test_each_of_1000_alerts_arrives_exactly_once(
    ann, register, client, api_process, redis_server, engine, settings
):
    api_process.start()
    api_process.wait_for_port()
    clients = [client, api_process.client]
    senders = [register(f"Sender{index}") for index in range(SENDER_COUNT)]
    groups = [sender.create_group() for sender in senders]
    for group in groups:
        ann.join_group(group)
    receivers = [Receiver(ann, group) for group in groups]

    def restart_api():
        api_process.kill()
        api_process.start()

    def send_alerts(index):
        random_source = random.Random(index)
        # Only the first sender injects faults, so that they hit the others in mid-request.
        faults = {60: redis_server.restart, 120: restart_api, 180: redis_server.restart}
        alert_ids = [str(uuid.uuid4()) for _ in range(ALERTS_PER_SENDER)]
        for alert_index, alert_id in enumerate(alert_ids):
            if index == 0 and alert_index in faults:
                faults[alert_index]()
                for receiver in receivers:
                    receiver.read_pending_events()
            send_until_stored(
                senders[index], groups[index], clients, random_source, {"id": alert_id}
            )
        return alert_ids

    sent_ids = run_concurrently([partial(send_alerts, index) for index in range(SENDER_COUNT)])
    execute_sql(engine, "UPDATE pending_publications SET created_at = now() - interval '6 s'")
    run_jobs(settings, recover_publications)

    assert execute_sql(engine, "SELECT count(*) FROM sos_alerts") == [(1000,)]
    for receiver, expected_ids in zip(receivers, sent_ids, strict=True):
        receiver.read_pending_events()
        live_ids = receiver.list_live_ids()
        assert len(live_ids) == len(set(live_ids))
        assert {*live_ids, *receiver.list_replayed_ids()} == set(expected_ids)
