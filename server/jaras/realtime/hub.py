"""The WebSocket connections of one worker, indexed by the audiences that they belong to."""

from collections import defaultdict
from typing import Literal
from uuid import UUID

from jaras.auth.principals import CustomerPrincipal, Principal
from jaras.core.events import Audience
from jaras.core.permissions import Permission
from jaras.realtime.connection import CloseCode, Connection

Topic = tuple[Literal["user", "customer", "store"] | Permission, UUID | None]


class Hub:
    def __init__(self) -> None:
        # False while the worker has no LISTEN connection and would miss events.
        self.is_listening = False
        self._connections_by_topic: dict[Topic, set[Connection]] = defaultdict(set)

    def add_connection(self, connection: Connection) -> None:
        for topic in _list_topics(connection.principal):
            self._connections_by_topic[topic].add(connection)

    def remove_connection(self, connection: Connection) -> None:
        for topic in _list_topics(connection.principal):
            self._connections_by_topic[topic].discard(connection)
            if not self._connections_by_topic[topic]:
                del self._connections_by_topic[topic]

    def replace_principal(self, connection: Connection, principal: Principal) -> None:
        self.remove_connection(connection)
        connection.principal = principal
        if not connection.close_code.done():
            self.add_connection(connection)

    def find_connections(self, audience: Audience) -> set[Connection]:
        topics: list[Topic] = [
            (audience.permission or "store", audience.store_id),
            ("user", audience.user_id),
            ("customer", audience.customer_id),
        ]
        return {
            connection
            for topic in topics
            for connection in self._connections_by_topic.get(topic, ())
        }

    def broadcast_frame(self, audience: Audience, frame_json: str) -> None:
        for connection in self.find_connections(audience):
            connection.enqueue_frame(frame_json)

    def close_connections(self, code: CloseCode) -> None:
        for connections in self._connections_by_topic.values():
            for connection in connections:
                connection.request_close(code)


def _list_topics(principal: Principal) -> list[Topic]:
    if isinstance(principal, CustomerPrincipal):
        return [("customer", principal.id)]
    topics: list[Topic] = [("user", principal.id)]
    for store_id, member in principal.members_by_store_id.items():
        topics.append(("store", store_id))
        topics.extend((permission, store_id) for permission in member.permissions)
    return topics
