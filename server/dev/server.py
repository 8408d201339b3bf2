"""The real application and its jobs in one process, with fakes for the outside services."""

import socket
from dataclasses import replace

import psutil
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from atajo.adapters.dns import SystemDnsResolver
from atajo.adapters.page_fetcher import GuardedPageFetcher
from atajo.context import AppContext
from atajo.core.settings import Settings
from atajo.main import create_app
from atajo.worker import create_scheduler
from dev import controls
from dev.fakes.container import create_fake_adapters

LOOPBACK_ADDRESS = "127.0.0.1"
# Virtual interfaces that a phone on the same Wi-Fi cannot reach.
VIRTUAL_INTERFACE_PREFIXES = ("lo", "docker", "br-", "bridge", "veth", "virbr", "utun", "tun")
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|\d+\.\d+\.\d+\.\d+)(:\d+)?"


def find_lan_address() -> str:
    for interface_name, addresses in psutil.net_if_addrs().items():
        if interface_name.startswith(VIRTUAL_INTERFACE_PREFIXES):
            continue
        for address in addresses:
            if address.family == socket.AF_INET and not address.address.startswith("169.254."):
                return str(address.address)
    return LOOPBACK_ADDRESS


def create_dev_app(settings: Settings, is_offline: bool) -> FastAPI:
    adapters = create_fake_adapters()
    if not is_offline:
        adapters = replace(adapters, page_fetcher=GuardedPageFetcher(SystemDnsResolver()))
    app = create_app(settings, adapters)
    app.include_router(controls.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    return app


def serve_with_jobs(app: FastAPI, host: str, port: int) -> None:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    scheduler.start()
    try:
        uvicorn.run(app, host=host, port=port, access_log=False, log_level="warning")
    finally:
        context.shutdown_event.set()
        scheduler.shutdown()
