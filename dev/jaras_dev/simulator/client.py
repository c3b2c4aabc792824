"""A client of the public HTTP API."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from json import JSONDecodeError
from typing import Any

import httpx
from pydantic_core import to_jsonable_python

from jaras.core.settings import Settings, load_settings
from jaras_dev.customers import DemoCustomer

JsonObject = dict[str, Any]

_REQUEST_TIMEOUT_SECONDS = 15


class SimulatorError(Exception):
    """A failure whose message is one line for the terminal."""


class ServerUnavailableError(SimulatorError):
    pass


class RefusalError(SimulatorError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(f"Refused ({code}): {message}")


@dataclass(frozen=True)
class ApiClient:
    """Sends requests as the holder of `token`."""

    http: httpx.Client
    token: str | None = None

    def get(self, path: str) -> JsonObject:
        return self.send_request("GET", path)

    def post(self, path: str, **body: object) -> JsonObject:
        return self.send_request("POST", path, json=to_jsonable_python(body))

    def list_items(self, path: str) -> Iterator[JsonObject]:
        """Yield the items of every page of the list at `path`."""
        page = self.get(path)
        yield from page["items"]
        while cursor := page["nextCursor"]:
            page = self.send_request("GET", path, params={"cursor": cursor})
            yield from page["items"]

    def send_request(self, method: str, path: str, **options: Any) -> JsonObject:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        try:
            response = self.http.request(method, path, headers=headers, **options)
            body: JsonObject = {} if response.status_code == 204 else response.json()
        except (httpx.TransportError, JSONDecodeError) as error:
            raise ServerUnavailableError(
                f"No Jaras server answers at {self.http.base_url}. "
                "Start it with npm run dev, or pass --api-url."
            ) from error
        if response.is_success:
            return body
        message = body.get("message", response.reason_phrase)
        if response.is_server_error:
            raise ServerUnavailableError(f"Server error {response.status_code}: {message}")
        raise RefusalError(body.get("code", str(response.status_code)), message)

    def sign_in_marketplace(self) -> "ApiClient":
        return ApiClient(self.http, load_settings(Settings).marketplace_api_key.get_secret_value())

    def sign_in_customer(self, customer: DemoCustomer) -> "ApiClient":
        session = self.sign_in_marketplace().post(
            "/marketplace/customer-sessions",
            customerId=customer.id,
            name=customer.name,
            phone=customer.phone,
        )
        return ApiClient(self.http, session["token"])

    def sign_in_member(self, email: str, password: str) -> "ApiClient":
        session = self.post("/auth/login", email=email, password=password)
        return ApiClient(self.http, session["token"])


@contextmanager
def open_api_client(api_url: str) -> Iterator[ApiClient]:
    """Yield an anonymous client. A `SimulatorError` in the block exits with its message."""
    try:
        # A proxy from the environment cannot reach a server on the loopback interface.
        with httpx.Client(
            base_url=api_url, timeout=_REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as http:
            yield ApiClient(http)
    except (SimulatorError, httpx.InvalidURL) as error:
        raise SystemExit(str(error)) from None
