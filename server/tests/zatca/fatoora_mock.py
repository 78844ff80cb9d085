"""An HTTP server on loopback that records requests and returns prepared Fatoora responses."""

import base64
import json
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from ghalla.zatca.client import ZatcaEnvironment
from ghalla.zatca.fatoora import FatooraClient

STALL = "stall"
DISCONNECT = "disconnect"


@dataclass
class RecordedRequest:
    method: str
    path: str
    headers: Message
    body: dict


class FatooraMock(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.requests = []
        self.responses = []
        self.stop_event = Event()

    def add_response(self, status, body=""):
        """status may be STALL or DISCONNECT. A string body is sent as it is, any other as JSON."""
        self.responses.append((status, body if isinstance(body, str) else json.dumps(body)))

    def create_client(self, environment=ZatcaEnvironment.SIMULATION, **options):
        return FatooraClient(environment, f"http://127.0.0.1:{self.server_port}", **options)


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(RecordedRequest(self.command, self.path, self.headers, body))
        status, text = self.server.responses.pop(0)
        if status == STALL:
            self.server.stop_event.wait()
        elif status != DISCONNECT:
            self.send_response_only(status)
            self.end_headers()
            self.wfile.write(text.encode())

    def do_PATCH(self):
        self.do_POST()


@contextmanager
def serve_fatoora_mock():
    with FatooraMock() as mock:
        Thread(target=mock.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield mock
        mock.stop_event.set()
        mock.shutdown()


def encode_base64(text):
    return base64.b64encode(text.encode()).decode()


def build_csid_body(certificate, secret="api-secret"):
    return {
        "requestID": 1234567890123,
        "dispositionMessage": "ISSUED",
        "binarySecurityToken": encode_base64(certificate),
        "secret": secret,
    }
