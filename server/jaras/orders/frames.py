"""The `order.new` and `order.updated` WebSocket frames."""

from typing import Literal

from jaras.core.events import Frame, OrderChangedEvent, OrderFrameType
from jaras.core.schemas import Schema
from jaras.orders.schemas import CustomerOrder, OrderDetail


class OrderNewFrame(Frame):
    type: Literal["order.new"] = "order.new"
    data: OrderDetail


class OrderUpdatedFrame(Frame):
    type: Literal["order.updated"] = "order.updated"
    data: OrderDetail


class CustomerOrderFrame(Schema):
    """Not a `Frame`, so that each `type` in the `ServerFrame` union has one `data` schema."""

    type: OrderFrameType
    data: CustomerOrder


def create_staff_frame(event: OrderChangedEvent, order: OrderDetail) -> Frame:
    if event.frame_type == "order.new":
        return OrderNewFrame(data=order)
    return OrderUpdatedFrame(data=order)
