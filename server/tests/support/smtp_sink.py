import email
import email.policy
import re

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port
from tests.support.waiting import TIMEOUT_S, wait_until


class SmtpSink:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self._controller = None

    def start(self):
        self._controller = Controller(
            self, "127.0.0.1", self.port, ready_timeout=TIMEOUT_S, server_hostname="localhost"
        )
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def take_message(self, recipient):
        message = wait_until(lambda: self.list_messages(recipient))[0]
        self.messages.remove(message)
        return message

    def take_magic_link(self, recipient):
        """Return the token and the code of the oldest unread message."""
        body = self.take_message(recipient).get_content()
        token = re.search(r"ridgetine://sign-in\?token=(\S+)", body)[1]
        return token, re.search(r"^\d{6}\b", body, re.MULTILINE)[0]
