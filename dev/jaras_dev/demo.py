"""Identifiers of the demo data that the seed, the CLI and the simulator share."""

from uuid import UUID

DEMO_STORE_ID = UUID("00000000-0000-4000-8000-000000000001")
SECOND_STORE_ID = UUID("00000000-0000-4000-8000-000000000002")

OWNER_EMAIL = "owner@example.com"
STAFF_EMAIL = "staff@example.com"
DEMO_PASSWORD = "jaras-demo"
