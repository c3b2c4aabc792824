"""Create the tables for stores."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("status_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pickup_enabled", sa.Boolean(), nullable=False),
        sa.Column("pickup_instructions", sa.Text(), nullable=False),
        sa.Column("self_delivery_enabled", sa.Boolean(), nullable=False),
        sa.Column("self_delivery_fee", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("self_delivery_min_order", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("self_delivery_eta_min", sa.Integer(), nullable=False),
        sa.Column("default_prep_minutes", sa.Integer(), nullable=False),
        sa.Column("busy_extra_minutes", sa.Integer(), nullable=False),
        sa.Column("auto_reject_minutes", sa.Integer(), nullable=True),
        sa.Column("auto_reject_saved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hours_saved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stores_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )


def downgrade() -> None:
    op.drop_table("stores")
