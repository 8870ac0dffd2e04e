import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth import tokens
from app.auth.errors import InvalidMagicLinkError
from app.auth.models import MagicLink, User
from app.auth.schemas import TokenResponse, VerifyCodeRequest
from app.auth.service import find_user, lock_user
from app.clock import get_now
from app.config import Settings
from app.groups.sharing import publish_sharing, write_sharing
from app.rate_limit import enforce_rate_limit, reset_rate_limit
from app.resources import Resources

LINK_LIFETIME = timedelta(minutes=15)
PASSWORD_RESET_PERIOD = timedelta(minutes=15)
CODE_DIGIT_COUNT = 6
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODE_ATTEMPTS_PER_DAY = 30
DAY_S = 86_400


def hash_secret(settings: Settings, secret: str) -> str:
    # Keyed, because a plain hash of six digits is reversed at once.
    key = settings.signing_secret.get_secret_value().encode()
    return hmac.new(key, secret.encode(), "sha256").hexdigest()


async def create_magic_link(resources: Resources, user_id: UUID) -> tuple[str, str]:
    """Replace the user's magic link, and return its token and its code."""
    token = secrets.token_urlsafe(32)
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    link = MagicLink(
        user_id=user_id,
        token_hash=hash_secret(resources.settings, token),
        code_hash=hash_secret(resources.settings, code),
        expires_at=get_now() + LINK_LIFETIME,
    )
    async with resources.open_session() as session:
        await lock_user(session, user_id)
        await session.merge(link)
        await session.commit()
    return token, code


async def redeem_token(resources: Resources, session: AsyncSession, token: str) -> User:
    token_hash = hash_secret(resources.settings, token)
    is_match = (col(MagicLink.token_hash) == token_hash) & (col(MagicLink.expires_at) > get_now())
    user_id = (await session.exec(select(MagicLink.user_id).where(is_match))).first()
    if user_id is None:
        raise InvalidMagicLinkError
    user = await lock_user(session, user_id)
    if (await session.exec(delete(MagicLink).where(is_match))).rowcount == 0:
        raise InvalidMagicLinkError
    return user


async def redeem_code(
    resources: Resources, session: AsyncSession, request: VerifyCodeRequest
) -> User:
    await enforce_rate_limit(resources, "code", request.email, MAX_CODE_ATTEMPTS_PER_DAY, DAY_S)
    user = await find_user(session, request.email)
    if user is None:
        raise InvalidMagicLinkError
    await lock_user(session, user.id)
    link = await session.get(MagicLink, user.id)
    if link is None or link.expires_at < get_now() or link.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise InvalidMagicLinkError
    digits = "".join(filter(str.isdigit, request.verification_code))
    if not hmac.compare_digest(link.code_hash, hash_secret(resources.settings, digits)):
        link.attempt_count += 1
        await session.commit()
        raise InvalidMagicLinkError
    await session.delete(link)
    await reset_rate_limit(resources, "code", request.email)
    return user


async def sign_in_address_owner(
    resources: Resources, session: AsyncSession, user: User, caller_session_id: UUID | None
) -> TokenResponse:
    """Sign in the person who redeemed a magic link, and confirm the address.

    Unless the caller is already signed in to an unconfirmed account, someone else may have
    registered it. That person's password and sessions end, and the owner starts hidden in
    whatever groups the account has joined.
    """
    session_ids = await tokens.list_auth_session_ids(session, user.id)
    is_takeover = not user.email_confirmed and caller_session_id not in session_ids
    user.email_confirmed = True
    auth = tokens.build_auth_session(user.id)
    auth.password_reset_until = get_now() + PASSWORD_RESET_PERIOD
    session.add(auth)
    if is_takeover:
        user.password_hash = None
        group_ids = await write_sharing(session, user.id, None)
        await tokens.revoke_auth_sessions(resources, session, session_ids)
        await publish_sharing(resources, session, user.id, group_ids)
    await session.commit()
    return tokens.build_token_response(resources.settings, auth, user)
