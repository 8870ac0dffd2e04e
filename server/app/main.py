from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app import health
from app.config import Settings
from app.error_handlers import add_error_handlers
from app.errors import (
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    describe_errors,
)
from app.places.router import router as places_router
from app.resources import open_resources
from app.routing.router import router as routing_router

MAX_BODY_BYTES = 16 * 1024


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with open_resources(settings) as resources:
            yield {"resources": resources}

    app = FastAPI(
        title="Ridgetine",
        version="1.0.0",
        lifespan=run_lifespan,
        max_body_size=MAX_BODY_BYTES,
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
    app.include_router(health.router)
    app.include_router(places_router)
    app.include_router(routing_router)
    return app
