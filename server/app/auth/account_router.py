from fastapi import APIRouter

from app.auth import account, tokens
from app.auth.dependencies import LIMIT_WRITES, AuthDep
from app.auth.errors import InvalidTokenError, MagicLinkRequiredError
from app.auth.schemas import Account, AccountUpdate, PasswordUpdate, TokenResponse
from app.auth.service import lock_user
from app.dependencies import ResourcesDep, SessionDep
from app.errors import RateLimitedError, describe_errors

router = APIRouter(tags=["account"], responses=describe_errors(InvalidTokenError, RateLimitedError))


@router.post("/auth/refresh")
async def renew_token(auth: AuthDep, resources: ResourcesDep, session: SessionDep) -> TokenResponse:
    """Returns a token with a full lifetime. The old one stays valid until it expires."""
    return await account.renew_token(resources, session, auth)


@router.post("/auth/logout", status_code=204)
async def sign_out(auth: AuthDep, resources: ResourcesDep, session: SessionDep) -> None:
    await tokens.revoke_auth_sessions(resources, session, [auth.id])


@router.get("/account")
async def get_account(auth: AuthDep, session: SessionDep) -> Account:
    return Account.model_validate(await lock_user(session, auth.user_id))


@router.patch("/account", dependencies=LIMIT_WRITES)
async def update_account(
    request: AccountUpdate, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> Account:
    return await account.rename_user(resources, session, auth.user_id, request.display_name)


@router.put("/account/password", status_code=204, responses=describe_errors(MagicLinkRequiredError))
async def set_password(
    request: PasswordUpdate, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> None:
    await account.set_password(resources, session, auth, request.password)


@router.delete("/account", status_code=204, dependencies=LIMIT_WRITES)
async def delete_account(auth: AuthDep, resources: ResourcesDep, session: SessionDep) -> None:
    await account.delete_account(resources, session, auth.user_id)
