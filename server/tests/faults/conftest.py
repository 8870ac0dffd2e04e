"""Gives each fault test its own Redis server, and a proxy in front of PostgreSQL."""

import pytest
from sqlalchemy import make_url

from tests.support.processes import RedisServer, ServerProcess
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.kill()


@pytest.fixture
def database_proxy(database_url):
    url = make_url(database_url)
    proxy = TcpProxy(url.host, url.port or 5432)
    yield proxy
    proxy.close()


@pytest.fixture
def settings(settings, redis_server, database_proxy):
    url = make_url(settings.database_url).set(host="127.0.0.1", port=database_proxy.port)
    settings.database_url = url.render_as_string(hide_password=False)
    settings.redis_url = redis_server.url
    return settings


@pytest.fixture
def worker(settings, tmp_path):
    process = ServerProcess("app.worker", settings, tmp_path / "worker.log")
    yield process
    process.kill()


@pytest.fixture
def api_process(settings, tmp_path):
    """An API worker in its own process, which a test can kill."""
    process = ServerProcess("app.serve", settings, tmp_path / "api.log")
    yield process
    process.kill()
    process.client.close()
