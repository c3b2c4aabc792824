"""The real server, on a loopback port, in a thread of the test process."""

import asyncio
import json
import socket
from contextlib import contextmanager
from threading import Thread

import httpx
import uvicorn
from sqlalchemy import event, text

from jaras.core.events import Audience, FrameEvent, publish_event
from tests.support.client import ApiClient
from tests.support.concurrency import wait_until


class RunningServer:
    def __init__(self, app, loop, http, request_tasks):
        self.app = app
        self.context = app.state.context
        self.http = http
        self.anonymous = ApiClient(http)
        self.marketplace = ApiClient(
            http, self.context.settings.marketplace_api_key.get_secret_value()
        )
        self._loop = loop
        self._request_tasks = request_tasks

    def wait_until_idle(self):
        """Wait for all requests to end, including the background tasks after their responses."""
        wait_until(lambda: not self._request_tasks)

    def run_job(self, job_function):
        """Run `job_function(context)` on the server's event loop and return its result."""
        return asyncio.run_coroutine_threadsafe(job_function(self.context), self._loop).result()

    def run_transaction(self, function):
        """Run `function(session)` in a transaction and return its result."""

        async def run_function(context):
            async with context.database.open_transaction() as session:
                return await function(session)

        return self.run_job(run_function)

    def execute_sql(self, sql, **parameters):
        result = self.run_transaction(lambda session: session.execute(text(sql), parameters))
        return result.all() if result.returns_rows else None

    def drain_frames(self, frame_socket, caller):
        """Return the frames that `caller` was sent so far. A marker event bounds the wait."""

        async def publish_marker(session):
            audience = Audience(user_id=caller.id, customer_id=caller.id)
            marker = json.dumps({"type": "marker", "data": {}})
            publish_event(session, FrameEvent(audience=audience, frame_json=marker))

        self.run_transaction(publish_marker)
        return frame_socket.receive_frames_until("marker")[:-1]

    @contextmanager
    def record_statements(self):
        """Yield a list that collects the SQL statements run inside the block."""
        statements = []
        engine = self.context.database.engine.sync_engine

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)


@contextmanager
def run_server(app):
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=60))
    loop = asyncio.new_event_loop()
    thread = Thread(target=loop.run_until_complete, args=[server.serve([listener])])
    thread.start()
    try:
        wait_until(lambda: server.started)
        with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as http:
            yield RunningServer(app, loop, http, server.server_state.tasks)
    finally:
        server.should_exit = True
        thread.join()
        loop.close()
