"""HTTP and WebSocket clients that act as one caller."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

FRAME_TIMEOUT_SECONDS = 20


def read_json(response):
    """Assert that `response` succeeded and return its body."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def read_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


class ApiClient:
    def __init__(self, http, token=None):
        self.http = http
        self.token = token

    def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return self.http.request(method, path, headers=authorization | (headers or {}), **options)

    def get(self, path, **query):
        return self.request("GET", path, params=query or None)

    def post(self, path, **body):
        return self.request("POST", path, json=body)

    def put(self, path, **body):
        return self.request("PUT", path, json=body)

    def patch(self, path, **body):
        return self.request("PATCH", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    @contextmanager
    def open_socket(self):
        url = self.http.base_url.copy_with(scheme="ws", path="/ws", params={"token": self.token})
        with connect(str(url), proxy=None, max_queue=None) as connection:
            yield FrameSocket(connection)


class FrameSocket:
    def __init__(self, connection):
        self.connection = connection

    def send_frame(self, frame_type, **data):
        self.connection.send(json.dumps({"type": frame_type, "data": data}))

    def receive_frames_until(self, frame_type):
        """Return all frames up to and including the next one of `frame_type`."""
        frames = []
        while not frames or frames[-1]["type"] != frame_type:
            frames.append(json.loads(self.connection.recv(FRAME_TIMEOUT_SECONDS)))
        return frames

    def receive_frame(self, frame_type):
        """Return the data of the next frame of `frame_type`."""
        return self.receive_frames_until(frame_type)[-1]["data"]
