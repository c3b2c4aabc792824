"""Access to the e-mail that the server sends after its response."""

import re
from dataclasses import replace

from tests.support.client import read_json
from tests.support.concurrency import wait_until


def receive_mail(server):
    """Wait for the oldest unread mail, remove it from the recording and return it."""
    return wait_until(lambda: server.context.mail_sender.mails).pop(0)


def replace_mail_sender(server, monkeypatch, sender):
    monkeypatch.setattr(server.app.state, "context", replace(server.context, mail_sender=sender))


def request_reset_code(server, email):
    read_json(server.anonymous.post("/auth/forgot-password", email=email))
    return re.search(r"^[0-9]{6}$", receive_mail(server).body, re.MULTILINE).group()
