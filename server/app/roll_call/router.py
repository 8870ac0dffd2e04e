from fastapi import APIRouter

from app.auth.dependencies import LIMIT_WRITES, AuthDep
from app.dependencies import ResourcesDep, SessionDep
from app.errors import describe_errors
from app.groups.dependencies import MEMBER_ERRORS, GroupId
from app.groups.errors import MemberHiddenError
from app.roll_call import service
from app.roll_call.schemas import ReturnDeadlineRequest, StandRequest

router = APIRouter(
    prefix="/groups/{groupId}",
    tags=["roll call"],
    dependencies=LIMIT_WRITES,
    responses=MEMBER_ERRORS,
)


@router.put("/stand", status_code=204, responses=describe_errors(MemberHiddenError))
async def check_in(
    group_id: GroupId,
    request: StandRequest,
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> None:
    await service.check_in(resources, session, group_id, auth.user_id, request)


@router.delete("/stand", status_code=204)
async def clear_stand(
    group_id: GroupId, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> None:
    await service.clear_stand(resources, session, group_id, auth.user_id)


@router.put("/return-deadline", status_code=204)
async def set_return_deadline(
    group_id: GroupId,
    request: ReturnDeadlineRequest,
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> None:
    deadline = request.return_deadline
    await service.set_return_deadline(resources, session, group_id, auth.user_id, deadline)


@router.delete("/return-deadline", status_code=204)
async def clear_return_deadline(
    group_id: GroupId, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> None:
    await service.clear_return_deadline(resources, session, group_id, auth.user_id)


@router.post("/check-out", status_code=204)
async def check_out(
    group_id: GroupId, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> None:
    """Clears the return deadline and the stand, and marks the caller as out."""
    await service.check_out(resources, session, group_id, auth.user_id)
