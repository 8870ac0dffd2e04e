import json
import os
import socket
import subprocess
import sys

import httpx

from tests.support.database import SERVER_DIRECTORY
from tests.support.waiting import TIMEOUT_S, wait_until

STARTUP_TIMEOUT_S = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class Process:
    def __init__(self, log_path):
        self.port = find_free_port()
        self.log_path = log_path
        self.popen = None

    def spawn(self, command, **options):
        with self.log_path.open("ab") as log:
            self.popen = subprocess.Popen(command, stdout=log, stderr=log, **options)

    def wait_for_port(self):
        def is_listening():
            with socket.socket() as probe:
                return probe.connect_ex(("127.0.0.1", self.port)) == 0

        wait_until(is_listening, STARTUP_TIMEOUT_S)

    def kill(self):
        if self.popen:
            self.popen.kill()
            self.popen.wait()


class RedisServer(Process):
    """A Redis that loses its data when it is killed, unless a client has sent SAVE."""

    def __init__(self, directory):
        super().__init__(directory / "redis.log")
        self.url = f"redis://127.0.0.1:{self.port}"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.spawn(command, cwd=self.log_path.parent)
        self.wait_for_port()

    def restart(self):
        self.kill()
        self.start()


class ServerProcess(Process):
    """`python -m <module>`, configured through the environment as in production."""

    def __init__(self, module, settings, log_path):
        super().__init__(log_path)
        self._module = module
        self._settings = settings
        base_url = f"http://127.0.0.1:{self.port}"
        self.client = httpx.Client(base_url=base_url, timeout=TIMEOUT_S, trust_env=False)

    def start(self):
        values = self._settings.model_dump(mode="json", exclude_none=True) | {
            "signing_secret": self._settings.signing_secret.get_secret_value(),
            "api_port": self.port,
        }
        environment = {
            name.upper(): value if isinstance(value, str) else json.dumps(value)
            for name, value in values.items()
        }
        command = [sys.executable, "-m", self._module]
        self.spawn(command, cwd=SERVER_DIRECTORY, env=os.environ | environment)
