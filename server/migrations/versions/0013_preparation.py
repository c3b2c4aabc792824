"""Create the indexes for preparation time suggestions."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

ITEM_COUNT_RANGES = {"small": "<= 2", "medium": "BETWEEN 3 AND 5", "large": "> 5"}


def upgrade() -> None:
    for size, item_count_range in ITEM_COUNT_RANGES.items():
        op.create_index(
            f"ix_orders_prepared_{size}",
            "orders",
            ["store_id", "accepted_at"],
            postgresql_where=sa.text(f"ready_at IS NOT NULL AND item_count {item_count_range}"),
        )


def downgrade() -> None:
    for size in ITEM_COUNT_RANGES:
        op.drop_index(f"ix_orders_prepared_{size}")
