"""Runs the real application and its reporting worker in one process."""

import signal
import socket
from contextlib import suppress
from threading import Event, Thread

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from ghalla.zatca.worker import ReportingWorker


def serve_with_worker(app: FastAPI, listener: socket.socket) -> None:
    """Serve app on listener until SIGINT or SIGTERM."""
    # The browser preview has another origin. Phones do not use CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    worker = ReportingWorker(app.state.session_factory, app.state.settings, app.state.zatca_client)
    stop_event = Event()
    worker_thread = Thread(target=worker.run_until_stopped, args=[stop_event], daemon=True)
    worker_thread.start()
    # uvicorn raises the signal again after its shutdown. As KeyboardInterrupt, it lets the
    # caller's cleanup run.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    # A test process with a blocked event loop would otherwise reuse a connection that has closed.
    config = uvicorn.Config(
        app, log_level="warning", timeout_graceful_shutdown=1, timeout_keep_alive=600
    )
    with suppress(KeyboardInterrupt):
        uvicorn.Server(config).run(sockets=[listener])
    stop_event.set()
    worker_thread.join()


def open_listener(host: str, port: int) -> socket.socket:
    listener = socket.create_server((host, port))
    # Accepted connections inherit the option. Without it, each response waits 40 ms for an ACK.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener
