from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response

from nibblecrate.catalog.schemas import CatalogRead
from nibblecrate.dependencies import CatalogDep, get_caller

router = APIRouter(tags=["catalog"], dependencies=[Depends(get_caller)])


@router.get(
    "/catalog",
    response_model=CatalogRead,
    responses={HTTPStatus.NOT_MODIFIED.value: {"description": "If-None-Match holds the current ETag."}},
)
async def get_catalog(catalog: CatalogDep, if_none_match: Annotated[str, Header()] = "") -> Response:
    headers = {"ETag": catalog.etag, "Cache-Control": "private, no-cache"}
    # A substring test also matches a list of ETags, and the weak form that a compressing proxy produces.
    if catalog.etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(catalog.response_body, media_type="application/json", headers=headers)
