from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Response

from nibblecrate.badges import foods, reads, service
from nibblecrate.badges.images import BADGE_IMAGE_MEDIA_TYPE
from nibblecrate.badges.schemas import BadgeCreate, BadgePreviewRead, CustomBadgeRead, FoodCreate, ShareCodeSubmission
from nibblecrate.catalog.schemas import FoodRead
from nibblecrate.dependencies import CallerDep, ContextDep, SessionDep
from nibblecrate.schemas import CatalogId

BadgeId = Annotated[CatalogId, Path(alias="id")]

router = APIRouter(tags=["badges"])


@router.post("/foods", status_code=HTTPStatus.CREATED)
async def create_food(body: FoodCreate, caller: CallerDep, session: SessionDep) -> FoodRead:
    return FoodRead.model_validate(await foods.create_food(session=session, caller=caller, body=body))


@router.post("/badges", status_code=HTTPStatus.CREATED)
async def create_badge(
    body: Annotated[BadgeCreate, File()], caller: CallerDep, session: SessionDep, context: ContextDep
) -> CustomBadgeRead:
    badge = await service.create_badge(session=session, context=context, caller=caller, body=body)
    return reads.build_badge_read(
        settings=context.settings, caller=caller, badge=badge, catalog_family_ids=[caller.family_id]
    )


@router.post("/badges/preview")
async def preview_badge(
    body: ShareCodeSubmission, caller: CallerDep, session: SessionDep, context: ContextDep
) -> BadgePreviewRead:
    """Answers as redeeming would, and adds nothing."""
    settings = context.settings
    badge = await service.preview_badge(session=session, settings=settings, caller=caller, typed_code=body.share_code)
    return await reads.read_badge_preview(session=session, settings=settings, caller=caller, badge=badge)


@router.post("/badges/redeem")
async def redeem_badge(
    body: ShareCodeSubmission, caller: CallerDep, session: SessionDep, context: ContextDep
) -> CustomBadgeRead:
    settings = context.settings
    badge = await service.redeem_badge(session=session, settings=settings, caller=caller, typed_code=body.share_code)
    return reads.build_badge_read(settings=settings, caller=caller, badge=badge, catalog_family_ids=[caller.family_id])


@router.delete("/badges/{id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_badge(badge_id: BadgeId, caller: CallerDep, session: SessionDep) -> None:
    """Removes the badge from the caller's family catalog. Its awards stay."""
    await service.remove_badge(session=session, caller=caller, badge_id=badge_id)


@router.delete("/badges/{id}/share-code", status_code=HTTPStatus.NO_CONTENT)
async def stop_sharing_badge(badge_id: BadgeId, caller: CallerDep, session: SessionDep) -> None:
    await service.stop_sharing_badge(session=session, caller=caller, badge_id=badge_id)


@router.get(
    reads.IMAGE_PATH,
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {BADGE_IMAGE_MEDIA_TYPE: {}}}},
)
async def get_badge_image(token: UUID, session: SessionDep) -> Response:
    """Needs no session, so that the phone's image loader can fetch it. The token is unguessable."""
    return Response(
        await reads.read_badge_image(session=session, token=token),
        media_type=BADGE_IMAGE_MEDIA_TYPE,
        headers={"Cache-Control": "private, max-age=31536000, immutable", "X-Content-Type-Options": "nosniff"},
    )
