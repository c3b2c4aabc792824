"""Delivery zones around the demo stores."""

from dataclasses import dataclass
from decimal import Decimal

from jaras.stores.models import Store
from jaras.zones.models import DeliveryZone
from jaras_dev.seed.context import SeedContext


@dataclass(frozen=True)
class ZoneDefinition:
    name: str
    fee: int
    min_order: int
    # As (lng, lat), without the closing position.
    vertices: list[tuple[float, float]]


RESTAURANT_ZONES = [
    ZoneDefinition(
        "Al Olaya",
        fee=5,
        min_order=20,
        vertices=[
            (46.672, 24.705),
            (46.69, 24.711),
            (46.7, 24.69),
            (46.694, 24.68),
            (46.68, 24.682),
        ],
    ),
    ZoneDefinition(
        "السليمانية",
        fee=8,
        min_order=30,
        vertices=[(46.69, 24.711), (46.708, 24.719), (46.722, 24.697), (46.7, 24.69)],
    ),
    ZoneDefinition(
        "Al Wurud",
        fee=10,
        min_order=35,
        vertices=[(46.672, 24.705), (46.661, 24.726), (46.681, 24.734), (46.69, 24.711)],
    ),
]
CAFE_ZONES = [
    ZoneDefinition(
        "وسط الرياض",
        fee=9,
        min_order=20,
        vertices=[(46.655, 24.73), (46.705, 24.74), (46.73, 24.695), (46.68, 24.675)],
    ),
]


def add_zones(seed: SeedContext, store: Store, zones: list[ZoneDefinition]) -> None:
    seed.session.add_all(
        DeliveryZone(
            store_id=store.id,
            name=zone.name,
            polygon={"type": "Polygon", "coordinates": [[*zone.vertices, zone.vertices[0]]]},
            fee=Decimal(zone.fee),
            min_order=Decimal(zone.min_order),
        )
        for zone in zones
    )
