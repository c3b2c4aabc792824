"""Factories for the callers of the API: users, store members and customers."""

from uuid import uuid4

from sqlalchemy import insert

from jaras.core.permissions import Permission, Role
from jaras.team.models import Membership
from tests.support.client import ApiClient, read_json

PASSWORD = "correct-password"
STORE_DETAILS = {
    "name": "Bayt Al Shawarma",
    "phone": "+966 11 555 0100",
    "category": "restaurant",
    "addressText": "Al Olaya, Riyadh",
    "lat": 24.7,
    "lng": 46.7,
    "currency": "SAR",
    "timezone": "Asia/Riyadh",
}


class UserClient(ApiClient):
    def __init__(self, http, token):
        super().__init__(http, token)
        user = read_json(self.get("/me"))["user"]
        self.id = user["id"]
        self.email = user["email"]
        self.store_id = None

    @property
    def store_path(self):
        return f"/stores/{self.store_id}"


class CustomerClient(ApiClient):
    def __init__(self, http, token, customer_id):
        super().__init__(http, token)
        self.id = customer_id


def register_user(server, **overrides):
    fields = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD, "displayName": "Huda"}
    token = read_json(server.anonymous.post("/auth/register", **fields | overrides))["token"]
    return UserClient(server.http, token)


def sign_in_second_device(server, user):
    response = server.anonymous.post("/auth/login", email=user.email, password=PASSWORD)
    device = UserClient(server.http, read_json(response)["token"])
    device.store_id = user.store_id
    return device


def create_owner(server, **store_overrides):
    owner = register_user(server)
    owner.store_id = read_json(owner.post("/stores", **STORE_DETAILS | store_overrides))["id"]
    return owner


def create_staff(server, owner, permissions, **user_overrides):
    staff = register_user(server, **user_overrides)
    staff.store_id = owner.store_id
    statement = insert(Membership).values(
        store_id=owner.store_id,
        user_id=staff.id,
        role=Role.STAFF,
        permissions=[Permission(name) for name in permissions],
    )
    server.run_transaction(lambda session: session.execute(statement))
    return staff


def create_customer(server, **overrides):
    fields = {"customerId": str(uuid4()), "name": "Layla Hassan", "phone": "+966501234821"}
    fields |= overrides
    token = read_json(server.marketplace.post("/marketplace/customer-sessions", **fields))["token"]
    return CustomerClient(server.http, token, fields["customerId"])
