"""The demo customers, with the addresses and notes of their orders."""

from dataclasses import dataclass
from random import Random
from uuid import UUID, uuid5

from jaras_dev.demo import DEMO_STORE_ID


@dataclass(frozen=True)
class DemoCustomer:
    name: str

    @property
    def id(self) -> UUID:
        return uuid5(DEMO_STORE_ID, self.name)

    @property
    def phone(self) -> str:
        return f"+966 50 555 {self.id.int % 10_000:04}"


@dataclass(frozen=True)
class Address:
    text: str
    lat: float
    lng: float


# fmt: off
_CUSTOMER_NAMES = [
    "Layla Hassan", "Omar Farouk", "نورة القحطاني", "خالد الدوسري", "سارة الحربي", "Adam Brooks",
    "عبد الله الشهري", "Maryam Siddiqui", "فيصل المطيري", "Priya Nair", "هند الزهراني",
    "Tariq Mansour", "محمد الغامدي", "Jasmine Reyes", "لمى السبيعي", "Daniel Okafor",
    "سلطان العنزي", "Dana Khoury", "منيرة الرشيد", "Hamza Qureshi",
]
# fmt: on
CUSTOMERS = [DemoCustomer(name) for name in _CUSTOMER_NAMES]

# Each address lies in a delivery zone of the demo store.
ADDRESSES = [
    Address("Al Olaya, building 12, flat 4", 24.6981, 46.6832),
    Address("العليا، شارع التحلية، برج ٣، الدور الخامس", 24.6996, 46.6921),
    Address("King Fahd Road, office tower B, reception", 24.6893, 46.6838),
    Address("السليمانية، شارع الضباب، فيلا ١٨", 24.7052, 46.7061),
    Address("As Sulimaniyah, compound 2, villa 7", 24.6968, 46.7134),
    Address("حي الورود، عمارة ٢٤، شقة ٩", 24.7231, 46.6774),
    Address("Al Wurud, next to the park, house 31", 24.7195, 46.6702),
]

_ORDER_NOTES = [
    "No sesame, allergy",
    "Extra napkins, please",
    "No cutlery needed",
    "Please pack each item separately",
    "الرجاء الاتصال عند تجهيز الطلب",
    "الصوص على جنب لو سمحتم",
    "بدون حار، الطلب للأطفال",
]
_DELIVERY_PROBABILITY = 0.65
_NOTES_PROBABILITY = 0.25


def choose_address(random: Random) -> Address | None:
    """Return a delivery address, or None for a pickup order."""
    return random.choice(ADDRESSES) if random.random() < _DELIVERY_PROBABILITY else None


def choose_notes(random: Random) -> str:
    return random.choice(_ORDER_NOTES) if random.random() < _NOTES_PROBABILITY else ""
