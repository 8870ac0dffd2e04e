from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth.dependencies import AuthDep
from app.dependencies import ResourcesDep, SessionDep
from app.errors import describe_errors
from app.groups.access import require_membership
from app.groups.dependencies import MEMBER_ERRORS, GroupId
from app.groups.errors import GroupNotFoundError, SenderOrLeaderRequiredError
from app.sos import queries, service
from app.sos.errors import AlertIdTakenError, AlertNotFoundError
from app.sos.schemas import Alert, ReceiptRequest, SosRequest

router = APIRouter(prefix="/groups/{groupId}/sos", tags=["sos"], responses=MEMBER_ERRORS)

AlertId = Annotated[UUID, Path(alias="alertId")]


@router.get("")
async def list_open_alerts(group_id: GroupId, auth: AuthDep, session: SessionDep) -> list[Alert]:
    await require_membership(session, group_id, auth.user_id)
    return await queries.list_open_alerts(session, group_id)


@router.post("", responses=describe_errors(AlertIdTakenError))
async def raise_alert(
    group_id: GroupId,
    request: SosRequest,
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> Alert:
    """The HTTP form of the `sos` event."""
    return await service.raise_alert(resources, session, group_id, auth.user_id, request)


@router.put("/{alertId}/receipt", responses=describe_errors(GroupNotFoundError, AlertNotFoundError))
async def record_receipt(
    group_id: GroupId,
    alert_id: AlertId,
    request: ReceiptRequest,
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> Alert:
    """Records that the caller has seen the alert, which cancels the caller's email."""
    return await service.record_receipt(
        resources, session, group_id, auth.user_id, alert_id, request.on_the_way
    )


@router.post(
    "/{alertId}/resolve",
    responses=describe_errors(GroupNotFoundError, AlertNotFoundError, SenderOrLeaderRequiredError),
)
async def resolve_alert(
    group_id: GroupId,
    alert_id: AlertId,
    auth: AuthDep,
    resources: ResourcesDep,
    session: SessionDep,
) -> Alert:
    return await service.resolve_alert(resources, session, group_id, auth.user_id, alert_id)
