from uuid import UUID

from email_validator import EmailNotValidError
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth import tokens
from app.auth.errors import EmailTakenError, InvalidCredentialsError, InvalidTokenError
from app.auth.models import User
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import MAX_PASSWORD_LENGTH, RegisterRequest, TokenResponse, normalize_email
from app.rate_limit import enforce_rate_limit, reset_rate_limit
from app.resources import Resources


async def find_user(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).first()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Reload the user, and serialize changes to the account until the transaction ends."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise InvalidTokenError
    return user


async def start_auth_session(
    resources: Resources, session: AsyncSession, user: User
) -> TokenResponse:
    auth = tokens.build_auth_session(user.id)
    session.add(auth)
    await session.commit()
    return tokens.build_token_response(resources.settings, auth, user)


async def register_user(
    resources: Resources, session: AsyncSession, request: RegisterRequest
) -> TokenResponse:
    password_hash = await hash_password(resources.settings, request.password)
    user = User(email=request.email, display_name=request.display_name, password_hash=password_hash)
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return await start_auth_session(resources, session, user)


async def sign_in_with_password(
    resources: Resources, session: AsyncSession, username: str, password: str
) -> TokenResponse:
    try:
        email = normalize_email(username)
    except EmailNotValidError as error:
        raise InvalidCredentialsError from error
    if len(password) > MAX_PASSWORD_LENGTH:
        raise InvalidCredentialsError
    await enforce_rate_limit(resources, "login", email, resources.settings.login_limit_per_email)

    user = await find_user(session, email)
    password_hash = user.password_hash if user else None
    # Returns the connection to the pool for the duration of the hashing.
    await session.commit()
    if not await verify_password(resources.settings, password, password_hash) or user is None:
        raise InvalidCredentialsError
    # A magic link may have removed the password during the verification.
    if (await lock_user(session, user.id)).password_hash != password_hash:
        raise InvalidCredentialsError

    await reset_rate_limit(resources, "login", email)
    return await start_auth_session(resources, session, user)
