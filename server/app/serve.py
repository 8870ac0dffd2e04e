"""Runs the API: `python -m app.serve`."""

import gc
from typing import Any

import uvicorn
from fastapi import FastAPI

from app.config import Settings
from app.logs import LOG_CONFIG
from app.main import create_app

MAX_FRAME_BYTES = 4096
GC_THRESHOLDS = (700, 10, 100)

UVICORN_OPTIONS: dict[str, Any] = {
    "ws_max_size": MAX_FRAME_BYTES,
    # Compression doubles the memory of a socket and saves little on frames this small.
    "ws_per_message_deflate": False,
    # Weak cellular links stall for longer than uvicorn's default of 20 s.
    "ws_ping_interval": 45,
    "ws_ping_timeout": 45,
    "timeout_graceful_shutdown": 5,
    "server_header": False,
}


def load_app() -> FastAPI:
    app = create_app(Settings())
    # A full garbage collection pauses every socket: 0.2 s for the imported modules alone, and
    # 0.5 s more for 2,500 sockets. Exempt the modules, and run it less often than the default.
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
    return app


if __name__ == "__main__":
    settings = Settings()
    uvicorn.run(
        "app.serve:load_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.api_worker_count,
        log_config=LOG_CONFIG,
        **UVICORN_OPTIONS,
    )
