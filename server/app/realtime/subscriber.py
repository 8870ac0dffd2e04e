import asyncio
import logging
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Protocol

from redis.asyncio import ConnectionPool
from redis.asyncio.connection import AbstractConnection
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.exceptions import RedisError

from app.realtime.publishing import Control
from app.resources import REDIS_TIMEOUT_S

logger = logging.getLogger(__name__)

PING_INTERVAL_S = 5
REPLY_TIMEOUT_S = 5


class Listener(Protocol):
    def receive_frame(self, excluded_user_id: str, frame: str) -> None: ...

    def receive_control(self, control: Control) -> None: ...


class Subscriber:
    """One Redis pub/sub connection for all the sockets of a process.

    Redis keeps no messages, so a lost connection is never resumed: every listener is told to
    reconnect. redis-py's PubSub is not used because it resubscribes silently.
    """

    def __init__(self, redis_url: str) -> None:
        self._pool = ConnectionPool.from_url(
            redis_url, decode_responses=True, socket_connect_timeout=REDIS_TIMEOUT_S
        )
        self._connection: AbstractConnection | None = None
        self._task: asyncio.Task[None] | None = None
        self._send_lock = asyncio.Lock()
        self._listeners: dict[str, set[Listener]] = {}
        self._pending_replies: deque[asyncio.Future[bool]] = deque()

    @asynccontextmanager
    async def subscribe(self, channel: str, listener: Listener) -> AsyncIterator[None]:
        """`listener` receives every message that is published after the block is entered."""
        self._listeners.setdefault(channel, set()).add(listener)
        try:
            await self._execute("SUBSCRIBE", channel)
            yield
        finally:
            self._listeners[channel].remove(listener)
            if not self._listeners[channel]:
                del self._listeners[channel]
                if self._connection:
                    with suppress(RedisError):
                        await self._execute("UNSUBSCRIBE", channel)

    async def aclose(self) -> None:
        if self._task:
            self._task.cancel()
            await asyncio.wait([self._task])

    async def _execute(self, *command: str) -> None:
        # Shielded, because redis-py closes the shared connection when a write is cancelled.
        reply = await asyncio.shield(self._send(command))
        done, _ = await asyncio.wait([reply], timeout=REPLY_TIMEOUT_S)
        if not done or not reply.result():
            raise RedisConnectionError(f"Redis did not confirm {command[0]}")

    async def _send(self, command: tuple[str, ...]) -> asyncio.Future[bool]:
        async with self._send_lock:
            if self._connection is None:
                connection = self._pool.make_connection()  # type: ignore[no-untyped-call]
                await connection.connect()
                self._connection = connection
                self._task = asyncio.create_task(self._run_connection(connection))
            if not self._connection.is_connected:
                # send_command would reconnect without the earlier subscriptions.
                raise RedisConnectionError("The subscriber's connection is closing")
            reply = asyncio.get_running_loop().create_future()
            self._pending_replies.append(reply)
            await self._connection.send_command(*command)
            return reply

    async def _run_connection(self, connection: AbstractConnection) -> None:
        tasks = [
            asyncio.create_task(self._read_messages(connection)),
            asyncio.create_task(self._send_pings()),
        ]
        try:
            done, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            errors = [type(task.exception()).__name__ for task in done]
            logger.warning("Redis subscription ended: %s", errors)
        finally:
            for task in tasks:
                task.cancel()
            self._connection = None
            while self._pending_replies:
                self._pending_replies.popleft().set_result(False)
            for listener in set().union(*self._listeners.values()):
                listener.receive_control(Control.RECONNECT)
            await connection.disconnect(nowait=True)

    async def _send_pings(self) -> None:
        while True:
            await asyncio.sleep(PING_INTERVAL_S)
            await self._execute("PING")

    async def _read_messages(self, connection: AbstractConnection) -> None:
        while True:
            response = await connection.read_response()
            if response[0] != "message":
                self._pending_replies.popleft().set_result(True)
                continue
            header, _, frame = response[2].partition(" ")
            for listener in self._listeners.get(response[1], ()):
                if frame:
                    listener.receive_frame(header, frame)
                else:
                    listener.receive_control(Control(header))
