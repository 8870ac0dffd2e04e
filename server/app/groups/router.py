from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from app.auth.dependencies import LIMIT_WRITES, AuthDep
from app.dependencies import ResourcesDep, SessionDep
from app.errors import describe_errors
from app.groups import departure, service, sharing
from app.groups.dependencies import MEMBER_ERRORS, GroupId, limit_join_attempts
from app.groups.errors import (
    GroupFullError,
    JoinCodeNotFoundError,
    LeaderRequiredError,
    StaleSequenceError,
    TooManyGroupsError,
)
from app.groups.schemas import GroupInfo, GroupRequest, JoinGroupRequest, SharingRequest

router = APIRouter(tags=["groups"], responses=MEMBER_ERRORS)

LEADER_ERRORS = describe_errors(LeaderRequiredError)


@router.get("/groups")
async def list_groups(auth: AuthDep, session: SessionDep) -> list[GroupInfo]:
    return await service.list_groups(session, auth.user_id)


@router.post(
    "/groups",
    status_code=201,
    dependencies=LIMIT_WRITES,
    responses=describe_errors(TooManyGroupsError),
)
async def create_group(request: GroupRequest, auth: AuthDep, session: SessionDep) -> GroupInfo:
    return await service.create_group(session, auth.user_id, request.name)


@router.post(
    "/groups/join",
    dependencies=[Depends(limit_join_attempts)],
    responses=describe_errors(JoinCodeNotFoundError, GroupFullError, TooManyGroupsError),
)
async def join_group(
    request: JoinGroupRequest, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> GroupInfo:
    return await service.join_group(resources, session, auth.user_id, request.join_code)


@router.patch("/groups/{groupId}", dependencies=LIMIT_WRITES, responses=LEADER_ERRORS)
async def rename_group(
    group_id: GroupId,
    request: GroupRequest,
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> GroupInfo:
    return await service.rename_group(resources, session, group_id, auth.user_id, request.name)


@router.post("/groups/{groupId}/join-code", dependencies=LIMIT_WRITES, responses=LEADER_ERRORS)
async def replace_join_code(
    group_id: GroupId, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> GroupInfo:
    return await service.replace_join_code(resources, session, group_id, auth.user_id)


@router.delete("/groups/{groupId}/membership", status_code=204)
async def leave_group(
    group_id: GroupId, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> None:
    await departure.leave_group(resources, session, group_id, auth.user_id)


@router.delete(
    "/groups/{groupId}/members/{userId}",
    status_code=204,
    dependencies=LIMIT_WRITES,
    responses=LEADER_ERRORS,
)
async def remove_member(
    group_id: GroupId,
    user_id: Annotated[UUID, Path(alias="userId")],
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> None:
    """Removes the member and replaces the join code."""
    await departure.remove_member(resources, session, group_id, auth.user_id, user_id)


@router.put("/sharing", status_code=204, responses=describe_errors(StaleSequenceError))
async def set_sharing(
    request: SharingRequest, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> None:
    """The HTTP form of the `hidden` event."""
    await sharing.set_sharing(resources, session, auth, request.group_id, request.sequence)
