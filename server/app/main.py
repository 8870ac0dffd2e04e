from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app import health
from app.auth.account_router import router as account_router
from app.auth.router import router as auth_router
from app.config import Settings
from app.error_handlers import add_error_handlers
from app.errors import (
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    describe_errors,
)
from app.groups.router import router as groups_router
from app.places.router import router as places_router
from app.plans.router import router as plans_router
from app.realtime.router import router as realtime_router
from app.realtime.subscriber import Subscriber
from app.resources import open_resources
from app.roll_call.router import router as roll_call_router
from app.routing.router import router as routing_router
from app.sos.router import router as sos_router

MAX_BODY_BYTES = 16 * 1024

ROUTERS = [
    health.router,
    auth_router,
    account_router,
    groups_router,
    sos_router,
    plans_router,
    roll_call_router,
    realtime_router,
    places_router,
    routing_router,
]


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with (
            open_resources(settings) as resources,
            aclosing(Subscriber(settings.redis_url)) as subscriber,
        ):
            yield {"resources": resources, "subscriber": subscriber}

    app = FastAPI(
        title="Ridgetine",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(
            PayloadTooLargeError, InvalidRequestError, ServiceUnavailableError
        ),
    )
    add_error_handlers(app)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    for router in ROUTERS:
        # A limit on the app itself would answer outside the middleware, without an errorCode.
        app.include_router(router, max_body_size=MAX_BODY_BYTES)
    return app
