from enum import StrEnum


class Permission(StrEnum):
    ORDERS = "orders"
    PRODUCTS = "products"
    SETTINGS = "settings"
    FINANCE = "finance"
    REVIEWS = "reviews"


class Role(StrEnum):
    OWNER = "owner"
    STAFF = "staff"
