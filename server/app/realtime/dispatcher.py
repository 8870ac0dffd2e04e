import logging
from uuid import UUID

from app.auth.models import AuthSession
from app.error_handlers import convert_error
from app.errors import InternalError
from app.groups.errors import GroupNotFoundError
from app.rate_limit import enforce_rate_limit
from app.realtime.errors import NotJoinedError
from app.realtime.frames import GROUP_TOPIC_PREFIX, Frame, encode_reply
from app.realtime.group_channel import GroupChannel
from app.realtime.subscriber import Subscriber
from app.realtime.transport import Transport
from app.resources import Resources

logger = logging.getLogger(__name__)


def parse_group_id(topic: str) -> UUID:
    try:
        group_id = UUID(topic.removeprefix(GROUP_TOPIC_PREFIX))
    except ValueError as error:
        raise GroupNotFoundError from error
    # Broadcasts carry the canonical topic, so another spelling would receive nothing.
    if topic != f"{GROUP_TOPIC_PREFIX}{group_id}":
        raise GroupNotFoundError
    return group_id


async def limit_channel_requests(resources: Resources, user_id: UUID) -> None:
    """Count a connection or a join. Each costs several database queries."""
    limit = resources.settings.channel_limit_per_user
    await enforce_rate_limit(resources, "channel", user_id, limit)


class Dispatcher:
    """Routes the frames of one authenticated socket to its channels, and replies to each."""

    def __init__(
        self, resources: Resources, subscriber: Subscriber, transport: Transport, auth: AuthSession
    ) -> None:
        self._resources = resources
        self._subscriber = subscriber
        self._transport = transport
        self._auth = auth
        self._channels: dict[str, GroupChannel] = {}

    async def handle_frame(self, frame: Frame) -> None:
        try:
            await self._route_frame(frame)
        except Exception as error:
            refusal = convert_error(error)
            if isinstance(refusal, InternalError):
                logger.exception("Channel frame failed")
            self._transport.send_frame(encode_reply(frame, "error", refusal.build_body()))

    async def leave_channels(self) -> None:
        for topic in list(self._channels):
            await self._leave_channel(topic)

    async def _route_frame(self, frame: Frame) -> None:
        response = None
        if frame.event == "phx_join":
            await self._join_channel(frame)
            return
        if frame.event == "phx_leave":
            await self._leave_channel(frame.topic)
        elif (frame.topic, frame.event) != ("phoenix", "heartbeat"):
            channel = self._channels.get(frame.topic)
            if channel is None or not channel.is_joined:
                raise NotJoinedError
            response = await channel.handle_push(frame)
        self._transport.send_frame(encode_reply(frame, "ok", response))

    async def _join_channel(self, frame: Frame) -> None:
        group_id = parse_group_id(frame.topic)
        await limit_channel_requests(self._resources, self._auth.user_id)
        for topic, channel in list(self._channels.items()):
            if topic == frame.topic or not channel.is_joined:
                await self._leave_channel(topic)
        channel = GroupChannel(self._resources, self._transport, self._auth, group_id, frame)
        self._channels[frame.topic] = channel
        try:
            await channel.join(self._subscriber)
        except Exception:
            await self._leave_channel(frame.topic)
            raise

    async def _leave_channel(self, topic: str) -> None:
        if channel := self._channels.pop(topic, None):
            await channel.leave()
