"""The products of the demo stores, by category."""

from dataclasses import dataclass

from jaras.catalog.models import DiscountType


@dataclass(frozen=True)
class Discount:
    type: DiscountType
    value: int
    # Relative to the day of seeding.
    start_offset_days: int
    end_offset_days: int


@dataclass(frozen=True)
class MenuItem:
    # Also the name of the item's file in pictures/.
    slug: str
    name: str
    price: str
    description: str
    # The relative frequency in past orders.
    popularity: int = 2
    # The stock before the recent orders are placed; None if stock is not tracked.
    stock_qty: int | None = None
    discount: Discount | None = None
    available: bool = True


Menu = dict[str, list[MenuItem]]

RESTAURANT_MENU: Menu = {
    "Wraps": [
        MenuItem(
            "chicken-wrap",
            "Chicken shawarma",
            "25",
            "Spit-roasted chicken, garlic sauce and pickles in saj bread.",
            popularity=14,
            stock_qty=86,
            discount=Discount(DiscountType.PERCENT, 20, -3, 10),
        ),
        MenuItem("beef-wrap", "Beef shawarma", "27", "With tahini and sumac onions.", popularity=8),
        MenuItem("spicy-wrap", "شاورما حارة", "26", "دجاج بالشطة مع الثوم والمخلل.", popularity=5),
        MenuItem("falafel-wrap", "Falafel wrap", "14", "With tahini and turnips.", stock_qty=4),
        MenuItem("halloumi-wrap", "Halloumi wrap", "18", "With tomato and mint.", stock_qty=0),
    ],
    "Plates": [
        MenuItem("arabi-box", "شاورما عربي", "29", "ست قطع مع البطاطس والثوم.", popularity=7),
        MenuItem("chicken-plate", "Chicken shawarma plate", "36", "With fries and garlic sauce."),
        MenuItem("beef-plate", "Beef shawarma plate", "39", "With fries, salad and tahini."),
        MenuItem(
            "mixed-grill",
            "Mixed grill",
            "58",
            "Two kofta skewers and one of shish tawook, on tannour bread.",
            discount=Discount(DiscountType.PERCENT, 15, 5, 12),
        ),
        MenuItem("shish-tawook", "Shish tawook", "38", "Two skewers on saffron rice."),
        MenuItem("kabsa", "كبسة دجاج", "34", "أرز بسمتي بالزبيب واللوز.", stock_qty=24),
    ],
    "Sides": [
        MenuItem("fries", "Fries", "8", "Cut daily and salted.", popularity=12),
        MenuItem("garlic-sauce", "Garlic sauce", "2.50", "Whipped with lemon.", popularity=5),
        MenuItem("falafel", "Falafel, 8 pieces", "12", "With tahini dip."),
        MenuItem("sambousek", "سمبوسة جبن", "11", "خمس حبات مع صلصة حارة.", stock_qty=40),
        MenuItem("lentil-soup", "Lentil soup", "9", "With cumin and croutons.", available=False),
    ],
    "Mezze and salads": [
        MenuItem("hummus", "Hummus", "12", "With olive oil and warm bread.", popularity=5),
        MenuItem("mutabbal", "متبل", "13", "باذنجان مشوي بالطحينة والرمان."),
        MenuItem("fattoush", "Fattoush", "16", "With toasted bread and pomegranate molasses."),
        MenuItem("tabbouleh", "Tabbouleh", "15", "Parsley, bulgur, tomato and lemon."),
        MenuItem("vine-leaves", "ورق عنب", "17", "ثماني حبات بدبس الرمان.", stock_qty=18),
    ],
    "Drinks": [
        MenuItem(
            "orange-juice",
            "Fresh orange juice",
            "12",
            "Squeezed to order, 400 ml.",
            popularity=5,
            discount=Discount(DiscountType.PERCENT, 25, -21, -7),
        ),
        MenuItem("lemon-mint", "ليمون بالنعناع", "11", "طازج ومثلج، ٤٠٠ مل.", popularity=5),
        MenuItem("pomegranate-juice", "Pomegranate juice", "15", "No added sugar, 400 ml."),
        MenuItem("ayran", "Ayran", "4.50", "Chilled yoghurt drink.", popularity=5, stock_qty=60),
        MenuItem("tea", "Mint tea", "4", "Black tea with Madinah mint."),
        MenuItem("arabic-coffee", "قهوة سعودية", "18", "دلة صغيرة بالهيل مع التمر."),
    ],
    "Desserts": [
        MenuItem(
            "kunafa",
            "Kunafa",
            "19",
            "Warm cheese pastry with syrup and pistachios.",
            popularity=4,
            discount=Discount(DiscountType.FIXED, 4, -1, 6),
        ),
        MenuItem("baklava", "Baklava", "22", "Eight pieces with pistachios.", stock_qty=5),
        MenuItem("luqaimat", "لقيمات", "14", "بدبس التمر والسمسم."),
    ],
}

CAFE_MENU: Menu = {
    "المشروبات": [
        MenuItem("arabic-coffee", "دلة قهوة سعودية", "24", "بالهيل والزعفران.", popularity=6),
        MenuItem("tea", "شاي بالنعناع", "6", "مخدّر على الجمر.", popularity=4),
        MenuItem("pomegranate-juice", "عصير رمان", "16", "من رمان الطائف."),
    ],
    "الحلويات": [
        MenuItem("luqaimat", "لقيمات", "15", "بدبس التمر والسمسم.", popularity=4),
        MenuItem("kunafa", "كنافة بالجبن", "21", "تقدّم ساخنة مع الفستق."),
        MenuItem("baklava", "بقلاوة", "23", "ثماني قطع بالفستق.", stock_qty=14),
    ],
}
