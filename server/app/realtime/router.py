import base64
from contextlib import AsyncExitStack

from fastapi import APIRouter, WebSocket

from app.auth import tokens
from app.auth.errors import InvalidTokenError
from app.dependencies import ResourcesDep
from app.errors import OUTAGE_ERRORS, RateLimitedError
from app.realtime.dispatcher import Dispatcher, limit_channel_requests
from app.realtime.publishing import build_session_channel
from app.realtime.subscriber import Subscriber
from app.realtime.transport import CloseCode, Transport

router = APIRouter()

SUBPROTOCOL = "phoenix"
TOKEN_SUBPROTOCOL_PREFIX = "base64url.bearer.phx."


def read_token(subprotocols: list[str]) -> str:
    for subprotocol in subprotocols:
        if subprotocol.startswith(TOKEN_SUBPROTOCOL_PREFIX):
            encoded_token = subprotocol.removeprefix(TOKEN_SUBPROTOCOL_PREFIX)
            try:
                return base64.urlsafe_b64decode(f"{encoded_token}==").decode()
            except ValueError as error:
                raise InvalidTokenError from error
    raise InvalidTokenError


@router.websocket("/socket/websocket")
async def serve_socket(websocket: WebSocket, resources: ResourcesDep) -> None:
    subscriber: Subscriber = websocket.state.subscriber
    subprotocols: list[str] = websocket.scope["subprotocols"]
    await websocket.accept(SUBPROTOCOL if SUBPROTOCOL in subprotocols else None)
    transport = Transport(websocket)

    async with AsyncExitStack() as cleanup, transport.run():
        try:
            session_id = tokens.decode_auth_session_id(resources.settings, read_token(subprotocols))
            # Subscribed before the session is read, so that no revocation falls between the two.
            channel = build_session_channel(resources, session_id)
            await cleanup.enter_async_context(subscriber.subscribe(channel, transport))
            async with resources.open_session() as session:
                auth = await tokens.load_auth_session(session, session_id)
            await limit_channel_requests(resources, auth.user_id)
        except InvalidTokenError:
            transport.close(CloseCode.INVALID_TOKEN)
        except RateLimitedError:
            transport.close(CloseCode.RATE_LIMITED)
        except OUTAGE_ERRORS:
            transport.close(CloseCode.UNAVAILABLE)
        else:
            dispatcher = Dispatcher(resources, subscriber, transport, auth)
            cleanup.push_async_callback(dispatcher.leave_channels)
            async for frame in transport.read_frames():
                await dispatcher.handle_frame(frame)
