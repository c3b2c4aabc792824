"""A loopback TCP proxy that simulates outages of PostgreSQL without touching its server."""

import select
import socket
from contextlib import contextmanager, suppress
from enum import Enum, auto
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread
from urllib.parse import urlsplit

POLL_INTERVAL_SECONDS = 0.01
BUFFER_BYTES = 64 * 1024


class ProxyMode(Enum):
    FORWARD = auto()
    # A stopped server: open and new connections are closed.
    DISCONNECT = auto()
    # A network partition: connections stay open, and no data passes.
    DISCARD = auto()


class DatabaseProxy(ThreadingTCPServer):
    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        url = urlsplit(database_url)
        credentials, separator, _address = url.netloc.rpartition("@")
        netloc = f"{credentials}{separator}127.0.0.1:{self.server_address[1]}"
        self.database_url = url._replace(netloc=netloc).geturl()
        self.upstream_address = url.hostname, url.port or 5432
        self.mode = ProxyMode.FORWARD


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        upstream = socket.create_connection(self.server.upstream_address)
        peers = {self.request: upstream, upstream: self.request}
        with upstream, suppress(ConnectionError):
            while self.server.mode is not ProxyMode.DISCONNECT:
                for source in select.select(list(peers), [], [], POLL_INTERVAL_SECONDS)[0]:
                    if not (data := source.recv(BUFFER_BYTES)):
                        return
                    if self.server.mode is ProxyMode.FORWARD:
                        peers[source].sendall(data)


@contextmanager
def run_database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        thread = Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS])
        thread.start()
        try:
            yield proxy
        finally:
            proxy.mode = ProxyMode.DISCONNECT
            proxy.shutdown()
            thread.join()
