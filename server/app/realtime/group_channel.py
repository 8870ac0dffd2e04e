from contextlib import AsyncExitStack, suppress
from uuid import UUID

from app.auth.models import AuthSession
from app.errors import OUTAGE_ERRORS
from app.groups import sharing
from app.groups.errors import GroupNotFoundError, MemberHiddenError
from app.groups.presence import publish_presence
from app.groups.schemas import HiddenPush
from app.realtime import snapshot
from app.realtime.errors import UnknownEventError
from app.realtime.frames import Frame, encode_close, encode_event, encode_reply
from app.realtime.position_schemas import PositionPush
from app.realtime.positions import PositionPublisher, Visibility
from app.realtime.publishing import Control, build_group_channel, build_member_channel
from app.realtime.schemas import JoinParams
from app.realtime.subscriber import Subscriber
from app.realtime.transport import Transport
from app.resources import Resources
from app.schemas import Schema
from app.sos.schemas import SosRequest
from app.sos.service import raise_alert


class GroupChannel:
    """One socket's join of one group's topic."""

    def __init__(
        self,
        resources: Resources,
        transport: Transport,
        auth: AuthSession,
        group_id: UUID,
        join_frame: Frame,
    ) -> None:
        self.is_joined = False
        self._is_evicted = False
        self._resources = resources
        self._transport = transport
        self._auth = auth
        self._user_id_text = str(auth.user_id)
        self._group_id = group_id
        self._join_frame = join_frame
        self._positions = PositionPublisher(resources, group_id, auth.user_id)
        self._subscriptions = AsyncExitStack()
        self._frames_during_join: list[str] = []

    async def join(self, subscriber: Subscriber) -> None:
        """Subscribe, then read the snapshot, so that no change falls between the two."""
        resources, group_id, user_id = self._resources, self._group_id, self._auth.user_id
        params = JoinParams.model_validate(self._join_frame.payload or {})
        for channel in (
            build_member_channel(resources, group_id, user_id),
            build_group_channel(resources, group_id),
        ):
            await self._subscriptions.enter_async_context(subscriber.subscribe(channel, self))
        async with resources.open_session() as session:
            if params.hidden:
                await sharing.hide_in_group(resources, session, group_id, user_id)
            reply = await snapshot.build_join_reply(resources, session, group_id, user_id)
            overdue_events = await snapshot.list_overdue_events(resources, session, reply)
        if self._is_evicted:
            raise GroupNotFoundError

        self.is_joined = True
        self._transport.send_frame(encode_reply(self._join_frame, "ok", reply))
        for event in overdue_events:
            payload_json = event.model_dump_json()
            self._transport.send_frame(encode_event(group_id, "return_overdue", payload_json))
        for frame in self._frames_during_join:
            self._transport.send_frame(frame)
        self._frames_during_join.clear()

    async def leave(self) -> None:
        was_joined, self.is_joined = self.is_joined, False
        await self._subscriptions.aclose()
        # When all of a worker's sockets close at once, their rejoins publish the presence.
        if was_joined and not self._transport.is_reconnect_expected:
            with suppress(*OUTAGE_ERRORS):
                await self._publish_presence()

    async def handle_push(self, frame: Frame) -> Schema | None:
        match frame.event:
            case "position":
                await self._publish_position(PositionPush.model_validate(frame.payload))
                return None
            case "hidden":
                await self._set_hidden(HiddenPush.model_validate(frame.payload))
                return None
            case "sos":
                request = SosRequest.model_validate(frame.payload)
                async with self._resources.open_session() as session:
                    return await raise_alert(
                        self._resources, session, self._group_id, self._auth.user_id, request
                    )
        raise UnknownEventError

    def receive_frame(self, excluded_user_id: str, frame: str) -> None:
        if self._is_evicted or excluded_user_id == self._user_id_text:
            return
        if self.is_joined:
            self._transport.send_frame(frame)
        else:
            self._frames_during_join.append(frame)

    def receive_control(self, control: Control) -> None:
        if control is not Control.EVICT:
            self._transport.receive_control(control)
            return
        if self.is_joined:
            self._transport.send_frame(encode_close(self._join_frame))
        self.is_joined, self._is_evicted = False, True

    async def _publish_presence(self) -> None:
        async with self._resources.open_session() as session:
            await publish_presence(self._resources, session, self._group_id)

    async def _publish_position(self, push: PositionPush) -> None:
        visibility = await self._positions.publish_position(push)
        if visibility is None:
            # Redis has lost the flags. Publishing the presence restores them from PostgreSQL.
            await self._publish_presence()
            visibility = await self._positions.publish_position(push)
        if visibility != Visibility.VISIBLE:
            raise MemberHiddenError if visibility else GroupNotFoundError

    async def _set_hidden(self, push: HiddenPush) -> None:
        visible_group_id = None if push.hidden else self._group_id
        async with self._resources.open_session() as session:
            await sharing.set_sharing(
                self._resources, session, self._auth, visible_group_id, push.sequence
            )
