from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Response
from fastapi.security import OAuth2PasswordRequestForm

from app.auth import magic_links, service
from app.auth.dependencies import find_auth_session_id, limit_auth_attempts
from app.auth.emails import CONFIRMATION_SUBJECT, SIGN_IN_SUBJECT, send_magic_link
from app.auth.errors import EmailTakenError, InvalidCredentialsError, InvalidMagicLinkError
from app.auth.schemas import (
    MagicLinkRequest,
    RegisterRequest,
    TokenResponse,
    VerifyCodeRequest,
    VerifyTokenRequest,
)
from app.dependencies import ResourcesDep, SessionDep
from app.errors import RateLimitedError, describe_errors
from app.rate_limit import enforce_rate_limit

router = APIRouter(
    prefix="/auth",
    tags=["sign-in"],
    dependencies=[Depends(limit_auth_attempts)],
    responses=describe_errors(RateLimitedError),
)


@router.post("/register", status_code=201, responses=describe_errors(EmailTakenError))
async def register_user(
    request: RegisterRequest, resources: ResourcesDep, session: SessionDep, tasks: BackgroundTasks
) -> TokenResponse:
    limit = resources.settings.mail_limit_per_email
    await enforce_rate_limit(resources, "register", request.email, limit)
    response = await service.register_user(resources, session, request)
    tasks.add_task(
        send_magic_link, resources, response.user.id, request.email, CONFIRMATION_SUBJECT
    )
    return response


@router.post("/login", responses=describe_errors(InvalidCredentialsError))
async def sign_in_with_password(
    form: Annotated[OAuth2PasswordRequestForm, Depends()],
    resources: ResourcesDep,
    session: SessionDep,
) -> TokenResponse:
    return await service.sign_in_with_password(resources, session, form.username, form.password)


@router.post("/magic", status_code=202, response_class=Response)
async def request_magic_link(
    request: MagicLinkRequest, resources: ResourcesDep, session: SessionDep, tasks: BackgroundTasks
) -> None:
    """Mails a link and a code if the address has an account. The response is the same if not."""
    limit = resources.settings.mail_limit_per_email
    await enforce_rate_limit(resources, "magic", request.email, limit)
    if user := await service.find_user(session, request.email):
        tasks.add_task(send_magic_link, resources, user.id, user.email, SIGN_IN_SUBJECT)


@router.post("/verify", responses=describe_errors(InvalidMagicLinkError))
async def verify_magic_link(
    request: VerifyTokenRequest | VerifyCodeRequest,
    caller_session_id: Annotated[UUID | None, Depends(find_auth_session_id)],
    resources: ResourcesDep,
    session: SessionDep,
) -> TokenResponse:
    """Signs in and confirms the address. Send the current bearer token if there is one."""
    if isinstance(request, VerifyTokenRequest):
        user = await magic_links.redeem_token(resources, session, request.token)
    else:
        user = await magic_links.redeem_code(resources, session, request)
    return await magic_links.sign_in_address_owner(resources, session, user, caller_session_id)
