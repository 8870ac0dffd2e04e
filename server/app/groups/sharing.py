"""A user is visible in at most one group. Hiding deletes every position the server holds."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.models import AuthSession
from app.auth.service import lock_user
from app.auth.tokens import load_auth_session
from app.groups.access import list_group_ids, lock_group, lock_membership
from app.groups.errors import GroupNotFoundError, StaleSequenceError
from app.groups.models import Membership
from app.groups.presence import publish_presence
from app.groups.schemas import HiddenEvent
from app.realtime.publishing import build_group_channel, commit_before_publishing, publish_event
from app.resources import Resources


def set_hidden(membership: Membership, hidden: bool) -> None:
    if hidden:
        membership.stand = None
        membership.saved_position = None
    elif membership.hidden:
        membership.checked_out_at = None
    membership.hidden = hidden


async def write_sharing(
    session: AsyncSession, user_id: UUID, visible_group_id: UUID | None
) -> list[UUID]:
    """Hide the user in every group but `visible_group_id`, and return the user's group ids."""
    group_ids = await list_group_ids(session, user_id)
    if visible_group_id is not None and visible_group_id not in group_ids:
        raise GroupNotFoundError
    for group_id in group_ids:
        await lock_group(session, group_id)
        if membership := await session.get(Membership, (group_id, user_id)):
            set_hidden(membership, group_id != visible_group_id)
    return group_ids


async def publish_sharing(
    resources: Resources, session: AsyncSession, user_id: UUID, group_ids: list[UUID]
) -> None:
    """Commit, then broadcast the user's hidden flag after Redis has begun to enforce it."""
    channels = [build_group_channel(resources, group_id) for group_id in group_ids]
    async with commit_before_publishing(session, channels):
        for group_id in group_ids:
            presence = await publish_presence(resources, session, group_id)
            for member in presence.members if presence else []:
                if member.user_id == user_id:
                    event = HiddenEvent(user_id=user_id, hidden=member.hidden)
                    await publish_event(resources, group_id, "hidden", event)


async def set_sharing(
    resources: Resources,
    session: AsyncSession,
    auth: AuthSession,
    visible_group_id: UUID | None,
    sequence: int | None,
) -> None:
    await lock_user(session, auth.user_id)
    if sequence is not None:
        auth = await load_auth_session(session, auth.id)
        if visible_group_id is not None and sequence < auth.sharing_sequence:
            raise StaleSequenceError
        auth.sharing_sequence = max(sequence, auth.sharing_sequence)
    group_ids = await write_sharing(session, auth.user_id, visible_group_id)
    await publish_sharing(resources, session, auth.user_id, group_ids)


async def hide_in_group(
    resources: Resources, session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    membership = await lock_membership(session, group_id, user_id)
    if not membership.hidden:
        set_hidden(membership, True)
        await publish_sharing(resources, session, user_id, [group_id])
