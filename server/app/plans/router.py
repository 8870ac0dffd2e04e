from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, UploadFile
from fastapi.responses import FileResponse

from app.auth.dependencies import LIMIT_WRITES, AuthDep
from app.dependencies import ResourcesDep, SessionDep
from app.errors import InvalidRequestError, describe_errors
from app.groups.access import require_membership
from app.groups.dependencies import MEMBER_ERRORS, GroupId
from app.groups.errors import GroupNotFoundError, SenderOrLeaderRequiredError
from app.plans import service
from app.plans.errors import InvalidGpxError, PlanNotFoundError, TooManyPlansError
from app.plans.schemas import Plan
from app.schemas import Name

router = APIRouter(prefix="/groups/{groupId}/plans", tags=["plans"], responses=MEMBER_ERRORS)

PlanId = Annotated[UUID, Path(alias="planId")]

MULTIPART_OVERHEAD_BYTES = 4096
GPX_MEDIA_TYPE = "application/gpx+xml"


@router.get("")
async def list_plans(group_id: GroupId, auth: AuthDep, session: SessionDep) -> list[Plan]:
    await require_membership(session, group_id, auth.user_id)
    return await service.list_plans(session, group_id)


@router.post(
    "",
    status_code=201,
    max_body_size=service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    dependencies=LIMIT_WRITES,
    responses=describe_errors(TooManyPlansError, InvalidRequestError, InvalidGpxError),
)
async def share_plan(
    group_id: GroupId,
    name: Annotated[Name, Form()],
    file: UploadFile,
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> Plan:
    """The same name from the same sender replaces that plan: same id, next version."""
    content = await file.read()
    return await service.share_plan(resources, session, group_id, auth.user_id, name, content)


@router.get(
    "/{planId}/file",
    response_class=FileResponse,
    responses={
        200: {"content": {GPX_MEDIA_TYPE: {"schema": {"type": "string"}}}},
        **describe_errors(GroupNotFoundError, PlanNotFoundError),
    },
)
async def download_plan(
    group_id: GroupId, plan_id: PlanId, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> FileResponse:
    path = await service.locate_plan_file(resources, session, group_id, auth.user_id, plan_id)
    return FileResponse(
        path, media_type=GPX_MEDIA_TYPE, filename=path.name, headers={"Cache-Control": "no-store"}
    )


@router.delete(
    "/{planId}",
    status_code=204,
    responses=describe_errors(GroupNotFoundError, PlanNotFoundError, SenderOrLeaderRequiredError),
)
async def delete_plan(
    group_id: GroupId, plan_id: PlanId, auth: AuthDep, resources: ResourcesDep, session: SessionDep
) -> None:
    await service.delete_plan(resources, session, group_id, auth.user_id, plan_id)
