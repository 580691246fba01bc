"""The routes and their OpenAPI document. Building them needs no settings."""

import json

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from nibblecrate.accounts.router import router as accounts_router
from nibblecrate.auth.router import router as auth_router
from nibblecrate.awards.router import router as awards_router
from nibblecrate.badges.router import router as badges_router
from nibblecrate.body_limit import BodyLimitMiddleware
from nibblecrate.catalog.router import router as catalog_router
from nibblecrate.children.router import router as children_router
from nibblecrate.error_handlers import register_error_handlers
from nibblecrate.errors import ErrorResponse
from nibblecrate.health import router as health_router
from nibblecrate.live.router import router as live_router
from nibblecrate.memberships.router import router as memberships_router
from nibblecrate.notifications.router import router as notifications_router
from nibblecrate.rewards.router import router as rewards_router
from nibblecrate.sync.router import router as sync_router

# Requests are matched in this order, so the most frequent come first.
ROUTERS = (
    awards_router,
    sync_router,
    live_router,
    notifications_router,
    catalog_router,
    children_router,
    rewards_router,
    badges_router,
    memberships_router,
    auth_router,
    accounts_router,
    health_router,
)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(*, lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Nibblecrate",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2)
