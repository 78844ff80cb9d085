import socket
from multiprocessing.context import ForkProcess

from fastapi import FastAPI

from dev.runtime import serve_with_worker


class ServerProcess:
    """Runs the API and the reporting worker in a child process.

    A fork has every module loaded already, so a restart is quick. The parent keeps listener open,
    so no other program can take its port between two children.
    """

    def __init__(self, app: FastAPI, listener: socket.socket) -> None:
        self._arguments = (app, listener)
        self.start_child()

    def start_child(self) -> None:
        self._child = ForkProcess(target=serve_with_worker, args=self._arguments)
        self._child.start()

    def kill_child(self) -> None:
        """Send SIGKILL, and wait for the exit."""
        self._child.kill()
        self._child.join()
