"""The routes and middleware, without any resource. `python -m jaras.api` prints openapi.json."""

import json
from typing import Any

from fastapi import FastAPI
from starlette.types import Lifespan

from jaras import __version__
from jaras.auth.router import router as auth_router
from jaras.catalog.router import router as catalog_router
from jaras.chat.router import router as chat_router
from jaras.core.error_handlers import add_error_handlers
from jaras.core.errors import ErrorBody
from jaras.core.health import router as health_router
from jaras.core.middleware import BodyLimitMiddleware, RequestContextMiddleware
from jaras.customers.router import router as customers_router
from jaras.finance.router import router as finance_router
from jaras.hours.router import router as hours_router
from jaras.media.router import router as media_router
from jaras.notifications.router import router as notifications_router
from jaras.openapi import build_openapi_document
from jaras.orders.router import router as orders_router
from jaras.preparation.router import router as preparation_router
from jaras.realtime.router import router as realtime_router
from jaras.reviews.router import router as reviews_router
from jaras.stores.router import router as stores_router
from jaras.team.router import router as team_router
from jaras.zones.router import router as zones_router

ROUTERS = [
    orders_router,
    preparation_router,
    catalog_router,
    chat_router,
    notifications_router,
    stores_router,
    hours_router,
    auth_router,
    customers_router,
    team_router,
    zones_router,
    media_router,
    reviews_router,
    finance_router,
    realtime_router,
    health_router,
]


class JarasApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        if self.openapi_schema is None:
            self.openapi_schema = build_openapi_document(self)
        return self.openapi_schema


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = JarasApi(
        title="Jaras",
        version=__version__,
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "The request was refused"}},
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestContextMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
