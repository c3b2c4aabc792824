from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.pruning import prune_rows
from jaras.core.scheduler import Job
from jaras.core.senders import PushMessage, PushOutcome, PushSender
from jaras.notifications.models import DeviceToken, Notification
from jaras.notifications.push_messages import load_push_messages
from jaras.notifications.push_queue import claim_deliveries, delete_deliveries

RETENTION_PERIOD = timedelta(days=90)


async def send_queued_pushes(context: ServerContext) -> None:
    """Drain the due pushes. No transaction is open while the gateway is called."""
    while True:
        async with context.database.open_transaction() as session:
            delivery_ids = await claim_deliveries(session)
            if not delivery_ids:
                return
            messages = await load_push_messages(session, delivery_ids)
        failed_ids, invalid_tokens = await _send_batch(context.push_sender, messages)
        async with context.database.open_transaction() as session:
            if invalid_tokens:
                await session.execute(
                    delete(DeviceToken).where(DeviceToken.token.in_(invalid_tokens))
                )
            await delete_deliveries(session, set(delivery_ids) - failed_ids)


async def _send_batch(
    sender: PushSender | None, messages: dict[UUID, PushMessage]
) -> tuple[set[UUID], set[str]]:
    """Return the ids of the deliveries to retry, and the tokens that are invalid."""
    failed_ids: set[UUID] = set()
    invalid_tokens: set[str] = set()
    if sender is not None and messages:
        outcomes = await sender.send_messages(list(messages.values()))
        for delivery_id, outcome in zip(messages, outcomes, strict=True):
            if outcome is PushOutcome.FAILED:
                failed_ids.add(delivery_id)
            elif outcome is PushOutcome.INVALID_TOKEN:
                invalid_tokens.add(messages[delivery_id].token)
    return failed_ids, invalid_tokens


async def prune_notifications(context: ServerContext) -> None:
    # `created_at` has no index: the planner would choose it for lists and scan all stores' rows.
    cutoff = get_current_time() - RETENTION_PERIOD
    await prune_rows(context.database, Notification.id, Notification.created_at, cutoff)


NOTIFICATIONS_JOBS = [
    Job(send_queued_pushes, interval_seconds=1),
    Job(prune_notifications, interval_seconds=24 * 3600),
]
