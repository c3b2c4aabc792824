"""Delivery of committed events to this worker's connections."""

from jaras.auth.principals import Principal
from jaras.auth.sessions import authenticate_token
from jaras.core.context import ServerContext
from jaras.core.errors import UnauthenticatedError
from jaras.core.events import AccessChangedEvent, Audience, Event, FrameEvent, OrderChangedEvent
from jaras.core.permissions import Permission
from jaras.orders.frames import CustomerOrderFrame, create_staff_frame
from jaras.orders.reading import build_customer_order, build_order_detail, load_order_row
from jaras.realtime.connection import CloseCode, Connection
from jaras.realtime.hub import Hub
from jaras.realtime.schemas import MembershipChange, MembershipUpdatedFrame


async def dispatch_event(context: ServerContext, hub: Hub, event: Event) -> None:
    match event:
        case FrameEvent():
            hub.broadcast_frame(event.audience, event.frame_json)
        case AccessChangedEvent():
            for connection in hub.find_connections(Audience(user_id=event.user_id)):
                await reauthorize_connection(context, hub, connection)
        case OrderChangedEvent():
            await _broadcast_order(context, hub, event)


async def _broadcast_order(context: ServerContext, hub: Hub, event: OrderChangedEvent) -> None:
    """Load the order once, and serialize it once for each audience that is connected here."""
    staff = Audience(store_id=event.store_id, permission=Permission.ORDERS)
    customer = Audience(customer_id=event.customer_id)
    if not hub.find_connections(staff) and not hub.find_connections(customer):
        return
    async with context.database.open_read_session() as session:
        row = await load_order_row(session, event.order_id)
        if hub.find_connections(staff):
            frame = create_staff_frame(event, await build_order_detail(session, row))
            hub.broadcast_frame(staff, frame.model_dump_json())
        if hub.find_connections(customer):
            customer_frame = CustomerOrderFrame(
                type=event.frame_type, data=build_customer_order(row)
            )
            hub.broadcast_frame(customer, customer_frame.model_dump_json())


async def load_principal(context: ServerContext, token: str) -> Principal:
    async with context.database.open_read_session() as session:
        return await authenticate_token(session, context.settings, token)


async def reauthorize_connection(context: ServerContext, hub: Hub, connection: Connection) -> None:
    """Reload what `connection` may read, and close it if its session has ended."""
    async with connection.authorization_lock:
        try:
            principal = await load_principal(context, connection.token)
        except UnauthenticatedError:
            connection.request_close(CloseCode.UNAUTHENTICATED)
            return
        if principal != connection.principal:
            hub.replace_principal(connection, principal)
            frame = MembershipUpdatedFrame(data=MembershipChange(user_id=principal.id))
            connection.enqueue_frame(frame.model_dump_json())
