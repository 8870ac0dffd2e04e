from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import OAuth2PasswordBearer

from app.auth import tokens
from app.auth.errors import InvalidTokenError
from app.auth.models import AuthSession
from app.dependencies import ClientIpDep, ResourcesDep, SessionDep
from app.rate_limit import enforce_rate_limit

TokenDep = Annotated[str | None, Depends(OAuth2PasswordBearer("auth/login", auto_error=False))]


async def get_auth(resources: ResourcesDep, session: SessionDep, token: TokenDep) -> AuthSession:
    auth_session_id = tokens.decode_auth_session_id(resources.settings, token)
    return await tokens.load_auth_session(session, auth_session_id)


AuthDep = Annotated[AuthSession, Depends(get_auth)]


async def find_auth_session_id(resources: ResourcesDep, token: TokenDep) -> UUID | None:
    try:
        return tokens.decode_auth_session_id(resources.settings, token)
    except InvalidTokenError:
        return None


async def limit_auth_attempts(resources: ResourcesDep, client_ip: ClientIpDep) -> None:
    await enforce_rate_limit(resources, "auth", client_ip, resources.settings.auth_limit_per_ip)


async def limit_writes(resources: ResourcesDep, auth: AuthDep) -> None:
    limit = resources.settings.write_limit_per_user
    await enforce_rate_limit(resources, "write", auth.user_id, limit)


LIMIT_WRITES = [Depends(limit_writes)]
