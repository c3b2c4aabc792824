"""The demo store's last hour of orders, run through the server's own placement and transitions."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from jaras.orders.models import Fulfilment, Order, OrderStage
from jaras.orders.placement import submit_order
from jaras.orders.requests import OrderCreate, OrderItemCreate, OrderTransition
from jaras.orders.transitions import apply_customer_cancellation, apply_staff_transition
from jaras_dev.customers import ADDRESSES, CUSTOMERS, Address, DemoCustomer
from jaras_dev.seed.chats import ALLERGY_CHAT, DIRECTIONS_CHAT, ScriptedMessage, insert_chat
from jaras_dev.seed.context import SeedContext, SeededStore


@dataclass(frozen=True)
class ScriptedOrder:
    customer: DemoCustomer
    age_minutes: float
    # By `MenuItem.slug`, like `item_notes`.
    quantities: dict[str, int]
    # The age in minutes of the transition to each stage.
    stage_ages: dict[str, float] = field(default_factory=dict)
    prep_minutes: int = 15
    address: Address | None = None
    notes: str = ""
    item_notes: dict[str, str] = field(default_factory=dict)
    reject_reason: str | None = None
    chat: list[ScriptedMessage] = field(default_factory=list)


_SCRIPTED_ORDERS = [
    ScriptedOrder(
        CUSTOMERS[9],
        age_minutes=58,
        quantities={"shish-tawook": 1, "fattoush": 1, "lemon-mint": 2},
        stage_ages={"preparing": 57, "ready": 43, "out_for_delivery": 40, "delivered": 24},
        address=ADDRESSES[4],
    ),
    ScriptedOrder(
        CUSTOMERS[11],
        age_minutes=49,
        quantities={"mixed-grill": 4},
        stage_ages={"rejected": 48},
        reject_reason="Out of item",
    ),
    ScriptedOrder(
        CUSTOMERS[10],
        age_minutes=41,
        quantities={"spicy-wrap": 1, "ayran": 1},
        stage_ages={"cancelled": 40},
    ),
    ScriptedOrder(
        CUSTOMERS[6],
        age_minutes=34,
        quantities={"kabsa": 2, "sambousek": 1, "ayran": 2},
        stage_ages={"preparing": 33, "ready": 15, "out_for_delivery": 11},
        prep_minutes=20,
        address=ADDRESSES[3],
        chat=DIRECTIONS_CHAT,
    ),
    ScriptedOrder(
        CUSTOMERS[13],
        age_minutes=24,
        quantities={"chicken-plate": 1, "orange-juice": 1},
        stage_ages={"preparing": 23, "ready": 12, "picked_up": 0},
    ),
    ScriptedOrder(
        CUSTOMERS[2],
        age_minutes=18,
        quantities={"arabi-box": 2, "lemon-mint": 1},
        stage_ages={"preparing": 17},
        address=ADDRESSES[1],
        item_notes={"arabi-box": "ثوم زيادة، بدون مخلل"},
    ),
    ScriptedOrder(
        CUSTOMERS[5],
        age_minutes=16,
        quantities={"beef-wrap": 2, "hummus": 1},
        stage_ages={"preparing": 15, "ready": 2},
    ),
    ScriptedOrder(
        CUSTOMERS[0],
        age_minutes=9,
        quantities={"chicken-wrap": 2, "fries": 2},
        stage_ages={"preparing": 8},
        prep_minutes=20,
        address=ADDRESSES[0],
        notes="No sesame, allergy",
        item_notes={"chicken-wrap": "Plain bread, no tahini"},
        chat=ALLERGY_CHAT,
    ),
    ScriptedOrder(
        CUSTOMERS[4],
        age_minutes=6,
        quantities={"mixed-grill": 2, "vine-leaves": 1, "tabbouleh": 1, "kunafa": 2},
        stage_ages={"preparing": 5},
        prep_minutes=30,
        address=ADDRESSES[5],
    ),
    ScriptedOrder(
        CUSTOMERS[3],
        age_minutes=3,
        quantities={"chicken-wrap": 3, "fries": 1, "orange-juice": 1},
        address=ADDRESSES[2],
        notes="الرجاء الاتصال عند الوصول",
    ),
    ScriptedOrder(CUSTOMERS[1], age_minutes=0.5, quantities={"falafel-wrap": 1}),
]


async def insert_recent_orders(seed: SeedContext, seeded: SeededStore) -> None:
    for script in _SCRIPTED_ORDERS:
        user_id = seed.random.choice(seeded.users).id
        with seed.backdate_clock(script.age_minutes):
            order = await _place_order(seed, seeded, script)
        for stage, age_minutes in script.stage_ages.items():
            with seed.backdate_clock(age_minutes):
                await _apply_transition(seed, order, OrderStage(stage), script, user_id)
        await insert_chat(seed, order, user_id, script.chat)


async def _place_order(seed: SeedContext, seeded: SeededStore, script: ScriptedOrder) -> Order:
    items = [
        OrderItemCreate(
            product_id=seeded.products[slug].id, qty=qty, note=script.item_notes.get(slug)
        )
        for slug, qty in script.quantities.items()
    ]
    request = OrderCreate(
        request_id=uuid4(), fulfilment=Fulfilment.PICKUP, items=items, notes=script.notes
    )
    if address := script.address:
        request.fulfilment = Fulfilment.DELIVERY
        request.address_text, request.lat, request.lng = address.text, address.lat, address.lng
    order_id = await submit_order(seed.session, script.customer.id, seeded.store.id, request)
    return await seed.session.get_one(Order, order_id)


async def _apply_transition(
    seed: SeedContext, order: Order, stage: OrderStage, script: ScriptedOrder, user_id: UUID
) -> None:
    if stage is OrderStage.CANCELLED:
        await apply_customer_cancellation(seed.session, order)
        return
    request = OrderTransition(
        from_status=order.stage,
        to_status=stage,
        prep_minutes=script.prep_minutes,
        reason=script.reject_reason,
    )
    commission_percent = seed.settings.commission_percent
    await apply_staff_transition(seed.session, order, request, user_id, commission_percent)
