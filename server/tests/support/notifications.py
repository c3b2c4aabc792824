"""Access to a member's alerts and to the push queue."""

from uuid import uuid4

from jaras.notifications.jobs import send_queued_pushes
from tests.support.client import read_json


def list_alerts(member):
    return read_json(member.get(f"{member.store_path}/notifications"))["items"]


def get_unread_count(member):
    return read_json(member.get(f"{member.store_path}/notifications/unread-count"))["unreadCount"]


def register_device(user, token=None):
    token = token or uuid4().hex
    read_json(user.put("/device-token", token=token, platform="android"))
    return token


def get_push_status(user):
    return read_json(user.get("/me/push-status"))


def drain_push_queue(server):
    """Run the push job and return the messages that this run sent."""
    server.context.push_sender.messages.clear()
    server.run_job(send_queued_pushes)
    return list(server.context.push_sender.messages)


def count_queued_pushes(server):
    return len(server.execute_sql("SELECT id FROM push_deliveries"))
