import threading
from contextlib import contextmanager

import httpx
import uvicorn

from app.main import create_app
from app.serve import UVICORN_OPTIONS
from tests.support.waiting import TIMEOUT_S, wait_until


@contextmanager
def run_api(settings):
    """Run one API worker on a free loopback port, and yield an HTTP client for it."""
    config = uvicorn.Config(create_app(settings), port=0, log_config=None, **UVICORN_OPTIONS)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    try:
        wait_until(lambda: server.started)
        port = server.servers[0].sockets[0].getsockname()[1]
        base_url = f"http://127.0.0.1:{port}"
        with httpx.Client(base_url=base_url, timeout=TIMEOUT_S, trust_env=False) as client:
            yield client
    finally:
        server.should_exit = True
        thread.join()
