"""Routes for browsers and operating systems. The app calls none, so they are outside the OpenAPI document."""

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse
from fastapi.staticfiles import StaticFiles

from nibblecrate.links.pages import BADGE_PAGE, INVITATION_PAGE, SIGN_IN_PAGE, render_landing_page
from nibblecrate.links.settings import APP_ID, LinkSettings
from nibblecrate.links.urls import STATIC_PATH


def create_links_router(settings: LinkSettings) -> APIRouter:
    router = APIRouter(include_in_schema=False)
    static_files = StaticFiles(packages=[("nibblecrate.links", "static")])

    @router.get(SIGN_IN_PAGE.path)
    async def get_sign_in_page(email: str = "", code: str = "") -> HTMLResponse:
        return render_landing_page(SIGN_IN_PAGE, query={"email": email, "code": code}, settings=settings)

    @router.get(INVITATION_PAGE.path)
    async def get_invitation_page(code: str = "") -> HTMLResponse:
        return render_landing_page(INVITATION_PAGE, query={"code": code}, settings=settings)

    @router.get(BADGE_PAGE.path)
    async def get_badge_page(code: str = "") -> HTMLResponse:
        return render_landing_page(BADGE_PAGE, query={"code": code}, settings=settings)

    @router.get(STATIC_PATH + "/{file_name}")
    async def get_static_file(file_name: str, request: Request) -> Response:
        return await static_files.get_response(file_name, request.scope)

    @router.get("/.well-known/apple-app-site-association")
    async def get_apple_app_site_association() -> JSONResponse:
        components = [{"/": page.path} for page in (SIGN_IN_PAGE, INVITATION_PAGE, BADGE_PAGE)]
        details = [{"appIDs": [f"{settings.apple_team_id}.{APP_ID}"], "components": components}]
        return JSONResponse({"applinks": {"details": details}})

    @router.get("/.well-known/assetlinks.json")
    async def get_asset_links() -> JSONResponse:
        target = {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        }
        return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])

    return router
