import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from app.realtime.frames import FRAME_ADAPTER, Frame
from app.realtime.publishing import Control

SEND_QUEUE_SIZE = 1000
FRAME_BURST_SIZE = 100
FRAMES_PER_SECOND = 10
CLOSE_TIMEOUT_S = 1


class CloseCode(IntEnum):
    MALFORMED_FRAME = 1007
    RECONNECT = 1012
    UNAVAILABLE = 1013
    INVALID_TOKEN = 4401
    SEND_QUEUE_OVERFLOW = 4408
    RATE_LIMITED = 4429


class Transport:
    """An accepted WebSocket with a bounded send queue and a limit on its frame rate."""

    def __init__(self, websocket: WebSocket) -> None:
        self.is_reconnect_expected = False
        self._websocket = websocket
        self._send_queue: asyncio.Queue[str] = asyncio.Queue(SEND_QUEUE_SIZE)
        self._close_code: CloseCode | None = None
        self._cancel_scope: asyncio.Timeout | None = None
        self._frame_budget = float(FRAME_BURST_SIZE)
        self._last_frame_time_s = time.monotonic()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Send queued frames during the block. `close` cancels the block."""
        writer = asyncio.create_task(self._write_frames())
        try:
            with suppress(TimeoutError, WebSocketDisconnect):
                async with asyncio.timeout(None) as self._cancel_scope:
                    yield
        finally:
            self._cancel_scope = None
            writer.cancel()
        if self._close_code:
            # A stalled peer never takes the close frame.
            with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
                await asyncio.wait_for(self._websocket.close(self._close_code), CLOSE_TIMEOUT_S)

    def close(self, code: CloseCode) -> None:
        if self._close_code is None and self._cancel_scope:
            self._close_code = code
            self.is_reconnect_expected = code is CloseCode.RECONNECT
            self._cancel_scope.reschedule(0)

    def send_frame(self, frame: str) -> None:
        if self._close_code:
            return
        try:
            self._send_queue.put_nowait(frame)
        except asyncio.QueueFull:
            self.close(CloseCode.SEND_QUEUE_OVERFLOW)

    async def read_frames(self) -> AsyncIterator[Frame]:
        while (message := await self._websocket.receive())["type"] == "websocket.receive":
            if not self._spend_frame_budget():
                self.close(CloseCode.RATE_LIMITED)
            if self._close_code:
                return
            try:
                frame = FRAME_ADAPTER.validate_json(message.get("text") or "")
            except ValidationError:
                self.close(CloseCode.MALFORMED_FRAME)
                return
            yield frame
        # uvicorn reports its own shutdown with this code.
        self.is_reconnect_expected |= message["code"] == CloseCode.RECONNECT

    def receive_frame(self, _excluded_user_id: str, frame: str) -> None:
        self.send_frame(frame)

    def receive_control(self, control: Control) -> None:
        self.close(CloseCode.INVALID_TOKEN if control is Control.REVOKE else CloseCode.RECONNECT)

    def _spend_frame_budget(self) -> bool:
        now_s = time.monotonic()
        refill = (now_s - self._last_frame_time_s) * FRAMES_PER_SECOND
        self._frame_budget = min(self._frame_budget + refill, FRAME_BURST_SIZE) - 1
        self._last_frame_time_s = now_s
        return self._frame_budget >= 0

    async def _write_frames(self) -> None:
        # The reader sees the disconnection too, after the frames that arrived before it.
        with suppress(WebSocketDisconnect, RuntimeError):
            while True:
                await self._websocket.send_text(await self._send_queue.get())
