from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.errors import InvalidTokenError
from app.auth.models import AuthSession, User
from app.auth.schemas import Account, TokenResponse
from app.clock import get_now
from app.config import Settings
from app.realtime.publishing import Control, build_session_channel, commit_before_publishing
from app.resources import Resources

TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.signing_secret.get_secret_value(), ALGORITHM)


def build_auth_session(user_id: UUID) -> AuthSession:
    return AuthSession(user_id=user_id, expires_at=get_now() + TOKEN_LIFETIME)


def build_token_response(settings: Settings, auth: AuthSession, user: User) -> TokenResponse:
    claims = {"sub": str(user.id), "sid": str(auth.id), "exp": auth.expires_at}
    return TokenResponse(
        access_token=jwt.encode(claims, load_signing_key(settings), ALGORITHM),
        token_type="bearer",
        expires_in=int(TOKEN_LIFETIME.total_seconds()),
        user=Account.model_validate(user),
    )


def decode_auth_session_id(settings: Settings, token: str | None) -> UUID:
    key = load_signing_key(settings)
    try:
        claims = jwt.decode(token or "", key, [ALGORITHM], options={"require": ["exp", "sid"]})
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return UUID(claims["sid"])


async def load_auth_session(session: AsyncSession, auth_session_id: UUID) -> AuthSession:
    auth = await session.get(AuthSession, auth_session_id, populate_existing=True)
    if auth is None:
        raise InvalidTokenError
    return auth


async def list_auth_session_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    return set(await session.exec(select(AuthSession.id).where(AuthSession.user_id == user_id)))


async def revoke_auth_sessions(
    resources: Resources, session: AsyncSession, auth_session_ids: Collection[UUID]
) -> None:
    """Commit the transaction with these sessions deleted, and close their sockets."""
    await session.exec(delete(AuthSession).where(col(AuthSession.id).in_(auth_session_ids)))
    channels = [build_session_channel(resources, session_id) for session_id in auth_session_ids]
    async with commit_before_publishing(session, channels):
        for channel in channels:
            await resources.redis.publish(channel, Control.REVOKE)
