"""A loopback SMTP server that records what it receives."""

import ssl
from base64 import b64decode
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from socketserver import BaseRequestHandler, TCPServer
from threading import Thread


class SmtpServer(TCPServer):
    def __init__(self, tls_context, implicit_tls):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.address = f"127.0.0.1:{self.server_address[1]}"
        self.tls_context = tls_context
        self.implicit_tls = implicit_tls
        self.is_encrypted = False
        self.credentials = None
        self.recipients = []
        self.message = None


class SmtpHandler(BaseRequestHandler):
    def setup(self):
        self.reader = self.request.makefile("rb")

    def handle(self):
        with suppress(ssl.SSLError, ConnectionError):
            if self.server.implicit_tls:
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.reader.readline():
                verb, _, argument = line.decode().strip().partition(" ")
                self.handle_command(verb.upper(), argument)

    def finish(self):
        self.reader.close()
        self.request.close()

    def handle_command(self, verb, argument):
        match verb:
            case "EHLO":
                starttls = ["250-STARTTLS"] if self.server.tls_context else []
                self.send_reply("250-localhost", *starttls, "250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.server.credentials = b64decode(argument.split()[1]).decode().split("\0")[1:]
                self.send_reply("235 accepted")
            case "MAIL":
                self.send_reply("250 accepted")
            case "RCPT":
                self.server.recipients.append(argument.partition(":")[2].strip("<>"))
                self.send_reply("250 accepted")
            case "DATA":
                self.send_reply("354 continue")
                lines = [line.removeprefix(b".") for line in iter(self.reader.readline, b".\r\n")]
                self.server.message = message_from_bytes(b"".join(lines), policy=policy.default)
                self.send_reply("250 accepted")
            case "QUIT":
                self.send_reply("221 closing")

    def send_reply(self, *lines):
        self.request.sendall("".join(f"{line}\r\n" for line in lines).encode())

    def start_tls(self):
        self.reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")
        self.server.is_encrypted = True


@contextmanager
def run_smtp_server(tls_context=None, implicit_tls=False):
    with SmtpServer(tls_context, implicit_tls) as server:
        thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
        thread.start()
        try:
            yield server
        finally:
            server.shutdown()
            thread.join()
