from http import HTTPStatus

from fastapi import APIRouter, Depends

from nibblecrate.dependencies import CallerDep, SessionDep, forbid_caching
from nibblecrate.notifications import service
from nibblecrate.notifications.schemas import NotificationAcknowledgment, NotificationCreate, NotificationRead

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.post("", status_code=HTTPStatus.NO_CONTENT)
async def send_notifications(body: NotificationCreate, caller: CallerDep, session: SessionDep) -> None:
    await service.send_notifications(session=session, user_id=caller.user_id, body=body)


@router.get("", dependencies=[Depends(forbid_caching)])
async def list_notifications(caller: CallerDep, session: SessionDep) -> list[NotificationRead]:
    """Returns the caller's oldest unacknowledged notifications, at most 100."""
    notifications = await service.list_notifications(session=session, user_id=caller.user_id)
    return [NotificationRead.model_validate(notification) for notification in notifications]


@router.post("/acknowledge", status_code=HTTPStatus.NO_CONTENT)
async def acknowledge_notifications(body: NotificationAcknowledgment, caller: CallerDep, session: SessionDep) -> None:
    await service.acknowledge_notifications(session=session, user_id=caller.user_id, notification_ids=body.ids)
