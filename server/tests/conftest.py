import uuid

import pytest
from redis import Redis
from sqlmodel import SQLModel

from app.config import DatabaseSettings, Settings
from app.database import build_sync_engine
from tests.support.api_server import run_api
from tests.support.database import REDIS_URL, create_temporary_database
from tests.support.hunters import Hunter
from tests.support.smtp_sink import SmtpSink


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def engine(database_url):
    """A synchronous engine for the test database, with every table empty."""
    engine = build_sync_engine(DatabaseSettings(database_url=database_url))
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    yield engine
    engine.dispose()


@pytest.fixture
def redis():
    with Redis.from_url(REDIS_URL, decode_responses=True) as client:
        yield client


@pytest.fixture
def smtp():
    sink = SmtpSink()
    sink.start()
    yield sink
    sink.stop()


@pytest.fixture
def settings(database_url, engine, redis, smtp, tmp_path):
    key_prefix = f"ridgetine-test-{uuid.uuid4().hex[:12]}"
    yield Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=key_prefix,
        signing_secret=uuid.uuid4().hex,
        plan_directory=tmp_path / "plans",
        bcrypt_rounds=4,
        smtp_host="127.0.0.1",
        smtp_port=smtp.port,
        smtp_security="none",
        sos_email_delay_s=0,
    )
    for key in redis.scan_iter(f"*{key_prefix}*", count=1000):
        redis.delete(key)


@pytest.fixture
def client(settings):
    with run_api(settings) as client:
        yield client


@pytest.fixture
def second_client(settings):
    """A client of a second API worker on the same PostgreSQL and Redis."""
    with run_api(settings) as client:
        yield client


@pytest.fixture
def register(client, smtp):
    hunters = []

    def register_hunter(name):
        hunters.append(Hunter(client, smtp, name))
        return hunters[-1]

    yield register_hunter
    for hunter in hunters:
        for socket in hunter.sockets:
            socket.close()


@pytest.fixture
def ann(register):
    return register("Ann")


@pytest.fixture
def bob(register):
    return register("Bob")


@pytest.fixture
def group(ann, bob):
    """A group that Ann leads and Bob has joined."""
    group = ann.create_group()
    bob.join_group(group).raise_for_status()
    return group
