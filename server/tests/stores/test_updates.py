import pytest

from tests.support.callers import create_owner, create_staff
from tests.support.client import read_error, read_json
from tests.support.media import upload_image
from tests.support.orders import place_order


def get_store(owner):
    return read_json(owner.get(owner.store_path))


def update_store(owner, **changes):
    return read_json(owner.patch(owner.store_path, **changes))


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "بيت الشاورما", "phone": "+20 2 5550 1000", "category": "cafe"},
        {"addressText": "Zamalek", "lat": 30.06, "lng": 31.22, "timezone": "Africa/Cairo"},
        {"currency": "EGP"},
        {"pickupEnabled": False, "pickupInstructions": "Use the side door"},
        {"selfDeliveryFee": "7.50", "selfDeliveryMinOrder": "30.00", "selfDeliveryEtaMin": 35},
        {"defaultPrepMinutes": 25, "busyExtraMinutes": 0},
        {"autoRejectMinutes": None},
        {"logoUrl": None},
    ],
)
def test_update_changes_only_the_fields_sent(owner, changes):
    store = update_store(owner, autoRejectMinutes=15, logoUrl=upload_image(owner, "logo"))

    assert update_store(owner, **changes) == store | changes
    assert get_store(owner) == store | changes


def test_typed_numbers_are_normalized(owner):
    store = update_store(owner, selfDeliveryFee="١٢٫٥٠", autoRejectMinutes=" ۲۰ ")

    assert (store["selfDeliveryFee"], store["autoRejectMinutes"]) == ("12.50", 20)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", None),
        ("currency", None),
        ("timezone", "Riyadh"),
        ("pickupInstructions", "x" * 501),
        ("selfDeliveryFee", "-1"),
        ("selfDeliveryMinOrder", None),
        ("selfDeliveryEtaMin", 10**12),
        ("defaultPrepMinutes", 4),
        ("busyExtraMinutes", -1),
        ("autoRejectMinutes", 9),
        ("autoRejectMinutes", 61),
    ],
)
def test_invalid_field_is_named(owner, field, value):
    response = owner.patch(owner.store_path, **{field: value})

    assert list(response.json()["details"]["fields"]) == [field]


def test_currency_is_fixed_after_the_first_order(owner, customer):
    place_order(customer, owner)

    assert read_error(owner.patch(owner.store_path, currency="EGP")) == (409, "currency_locked")
    assert get_store(owner)["currency"] == "SAR"


def test_unchanged_currency_is_accepted_after_the_first_order(owner, customer):
    place_order(customer, owner)

    assert update_store(owner, currency="sar", name="Al Bait")["name"] == "Al Bait"


def test_logo_must_be_a_logo_upload_of_the_store(server, owner):
    for url in [
        upload_image(create_owner(server), "logo"),
        upload_image(owner, "product"),
        "/a.png",
    ]:
        assert owner.patch(owner.store_path, logoUrl=url).status_code == 422


def test_replaced_logo_is_scheduled_for_clean_up(server, owner):
    old_url, new_url = upload_image(owner, "logo"), upload_image(owner, "logo")
    update_store(owner, logoUrl=old_url)
    server.execute_sql("UPDATE uploads SET usage_check_at = NULL")

    assert update_store(owner, logoUrl=new_url)["logoUrl"] == new_url

    scheduled_rows = server.execute_sql("SELECT url FROM uploads WHERE usage_check_at IS NOT NULL")
    assert scheduled_rows == [(old_url,)]


def test_update_requires_settings_permission(server, owner):
    staff = create_staff(server, owner, ["orders"])

    assert read_error(staff.patch(staff.store_path, name="Al Bait")) == (403, "forbidden")


def test_patch_changes_the_status(owner):
    assert update_store(owner, status="closed")["status"] == "closed"


def test_unchanged_status_keeps_its_end_time(owner):
    store = read_json(owner.put(f"{owner.store_path}/status", status="busy", duration="one_hour"))

    assert update_store(owner, **store) == store


def test_five_digit_hotline_is_a_phone_number(owner):
    assert update_store(owner, phone="١٩٩٩١")["phone"] == "19991"
