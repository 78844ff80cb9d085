"""The application factory. Entry points pass in everything that reaches another service."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from ghalla.auth.delivery import CodeSender
from ghalla.auth.router import router as auth_router
from ghalla.auth.senders import EmailSender, SmsSender
from ghalla.catalog.importing.router import router as importing_router
from ghalla.catalog.router import router as catalog_router
from ghalla.config import Settings
from ghalla.database import MAX_OPEN_SESSIONS, create_database_engine, create_session_factory
from ghalla.devices.router import router as devices_router
from ghalla.errors import ErrorResponse, install_error_handlers
from ghalla.health import router as health_router
from ghalla.inventory.router import router as inventory_router
from ghalla.purchasing.router import router as purchasing_router
from ghalla.recovery.router import router as recovery_router
from ghalla.reports.router import router as reports_router
from ghalla.sales.router import router as sales_router
from ghalla.stores.router import router as stores_router
from ghalla.sync.notifications import ChangeListener
from ghalla.sync.router import router as sync_router
from ghalla.zatca.client import ZatcaClient
from ghalla.zatca.router import router as zatca_router

MAX_BODY_BYTES = 10 * 2**20
GC_ALLOCATION_THRESHOLD = 100_000
"""At the default of 700, the collector scans the objects of one push many times over."""

ROUTERS = (
    health_router,
    auth_router,
    stores_router,
    devices_router,
    zatca_router,
    recovery_router,
    catalog_router,
    importing_router,
    inventory_router,
    sales_router,
    purchasing_router,
    reports_router,
    sync_router,
)


def create_app(
    settings: Settings,
    email_sender: EmailSender,
    sms_sender: SmsSender | None,
    zatca_client: ZatcaClient,
) -> FastAPI:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    engine = create_database_engine(settings.database_url)
    change_listener = ChangeListener(settings.database_url)

    @asynccontextmanager
    async def manage_connections(_app: FastAPI) -> AsyncIterator[None]:
        async with change_listener.run_in_background():
            yield
        engine.dispose()

    app = FastAPI(
        title="Ghalla",
        version="1.0.0",
        lifespan=manage_connections,
        max_body_size=MAX_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine)
    app.state.session_semaphore = asyncio.Semaphore(MAX_OPEN_SESSIONS)
    app.state.change_listener = change_listener
    app.state.code_sender = CodeSender(email_sender, sms_sender)
    app.state.zatca_client = zatca_client
    install_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
