"""The application factory. Production runs `uvicorn --factory nibblecrate.main:create_production_app`."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI

from nibblecrate.api import create_api
from nibblecrate.auth.providers.identity import IdentityVerifier
from nibblecrate.auth.providers.settings import ProviderSettings
from nibblecrate.auth.providers.verifier import create_identity_verifier
from nibblecrate.config import Settings, read_settings
from nibblecrate.context import AppContext
from nibblecrate.database import Database
from nibblecrate.jobs import create_scheduler
from nibblecrate.links.log_filter import install_query_string_filter
from nibblecrate.links.router import create_links_router
from nibblecrate.links.settings import LinkSettings
from nibblecrate.live.listener import listen_for_events
from nibblecrate.live.publisher import publish_changes
from nibblecrate.mail.mailer import Mailer
from nibblecrate.mail.smtp import SmtpMailer, SmtpSettings


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with aclosing(context.database), asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(listen_for_events(settings=context.settings, hub=context.live_hub))
        publisher = tasks.create_task(
            publish_changes(database=context.database, changed_child_ids=context.changed_child_ids)
        )
        scheduler = create_scheduler(context.database)
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            listener.cancel()
            publisher.cancel()


def create_app(
    *, settings: Settings, link_settings: LinkSettings, identity_verifier: IdentityVerifier, mailer: Mailer
) -> FastAPI:
    install_query_string_filter()
    app = create_api(lifespan=run_background_tasks)
    app.include_router(create_links_router(link_settings))
    app.state.context = AppContext(
        settings=settings, database=Database(settings), identity_verifier=identity_verifier, mailer=mailer
    )
    return app


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    return create_app(
        settings=read_settings(Settings),
        link_settings=read_settings(LinkSettings),
        identity_verifier=create_identity_verifier(read_settings(ProviderSettings)),
        mailer=SmtpMailer(read_settings(SmtpSettings)),
    )
