from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from dev.fakes.sri import FakeSri


class LoopbackSri(FakeSri):
    # "request" or "response": the part of the next exchange that is lost.
    lost_part = None


class SoapHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        sri = self.server.sri
        body = self.rfile.read(int(self.headers["Content-Length"]))
        lost_part, sri.lost_part = sri.lost_part, None
        reply = b"" if lost_part == "request" else sri.handle_request(body)
        if lost_part:
            self.rfile.read()  # Blocks until the client times out and closes the connection.
            return
        self.send_response(200)
        self.send_header("Content-Type", "text/xml; charset=utf-8")
        self.end_headers()
        self.wfile.write(reply)

    def log_message(self, *arguments):
        """Keep the test output quiet."""


@contextmanager
def serve_sri(sri):
    """Serve `sri` over HTTP on a free loopback port, and yield its origin."""
    with ThreadingHTTPServer(("127.0.0.1", 0), SoapHandler) as server:
        server.sri = sri
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()
