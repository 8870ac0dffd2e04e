from typing import Annotated
from uuid import UUID

from fastapi import Path

from app.auth.dependencies import AuthDep
from app.auth.errors import InvalidTokenError
from app.dependencies import ClientIpDep, ResourcesDep
from app.errors import RateLimitedError, describe_errors
from app.groups.errors import GroupNotFoundError
from app.rate_limit import enforce_rate_limit

GroupId = Annotated[UUID, Path(alias="groupId")]

MEMBER_ERRORS = describe_errors(InvalidTokenError, GroupNotFoundError, RateLimitedError)


async def limit_join_attempts(
    resources: ResourcesDep, auth: AuthDep, client_ip: ClientIpDep
) -> None:
    settings = resources.settings
    await enforce_rate_limit(resources, "join", auth.user_id, settings.join_limit_per_user)
    await enforce_rate_limit(resources, "join", client_ip, settings.join_limit_per_ip)
