from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth import tokens
from app.auth.errors import MagicLinkRequiredError
from app.auth.models import AuthSession
from app.auth.passwords import hash_password
from app.auth.schemas import Account, TokenResponse
from app.auth.service import lock_user
from app.clock import get_now
from app.groups.access import list_group_ids, lock_group
from app.groups.departure import delete_membership, publish_departure
from app.groups.presence import commit_group_change
from app.plans.models import SharedPlan
from app.realtime.publishing import (
    Control,
    build_group_channel,
    build_session_channel,
    commit_before_publishing,
)
from app.resources import Resources
from app.sos.models import SosAlert


async def renew_token(
    resources: Resources, session: AsyncSession, auth: AuthSession
) -> TokenResponse:
    user = await lock_user(session, auth.user_id)
    auth.expires_at = get_now() + tokens.TOKEN_LIFETIME
    await session.commit()
    return tokens.build_token_response(resources.settings, auth, user)


async def rename_user(
    resources: Resources, session: AsyncSession, user_id: UUID, display_name: str
) -> Account:
    user = await lock_user(session, user_id)
    user.display_name = display_name
    await commit_group_change(resources, session, *await list_group_ids(session, user_id))
    return Account.model_validate(user)


async def set_password(
    resources: Resources, session: AsyncSession, auth: AuthSession, password: str
) -> None:
    """Set the password, and sign out every other device."""
    if auth.password_reset_until is None or auth.password_reset_until < get_now():
        raise MagicLinkRequiredError
    # Returns the connection to the pool for the duration of the hashing.
    await session.commit()
    password_hash = await hash_password(resources.settings, password)
    user = await lock_user(session, auth.user_id)
    user.password_hash = password_hash
    auth.password_reset_until = None
    other_ids = await tokens.list_auth_session_ids(session, user.id) - {auth.id}
    await tokens.revoke_auth_sessions(resources, session, other_ids)


async def list_groups_with_user_data(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Includes groups that the user has left, since plans and alerts stay with a group."""
    group_ids = set(await list_group_ids(session, user_id))
    for table in (SharedPlan, SosAlert):
        group_ids.update(await session.exec(select(table.group_id).filter_by(user_id=user_id)))
    return sorted(group_ids)


async def delete_account(resources: Resources, session: AsyncSession, user_id: UUID) -> None:
    user = await lock_user(session, user_id)
    group_ids = await list_groups_with_user_data(session, user_id)
    for group_id in group_ids:
        await lock_group(session, group_id)
    for group_id in group_ids:
        await delete_membership(session, group_id, user_id)
    group_channels = [build_group_channel(resources, group_id) for group_id in group_ids]
    session_channels = [
        build_session_channel(resources, session_id)
        for session_id in await tokens.list_auth_session_ids(session, user_id)
    ]
    await session.delete(user)

    async with commit_before_publishing(session, session_channels + group_channels):
        for channel in session_channels:
            await resources.redis.publish(channel, Control.REVOKE)
        for group_id, channel in zip(group_ids, group_channels, strict=True):
            await publish_departure(resources, session, group_id, user_id)
            # The user's alerts and plans are deleted too; a rejoin replaces both lists.
            await resources.redis.publish(channel, Control.RECONNECT)
