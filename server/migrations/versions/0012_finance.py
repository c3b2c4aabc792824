"""Create the tables for finance."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_ledger_entries_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_ledger_entries_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("order_id", "type", name=op.f("uq_ledger_entries_order_id_type")),
        sa.UniqueConstraint(
            "store_id", "request_id", name=op.f("uq_ledger_entries_store_id_request_id")
        ),
    )
    op.create_index(
        op.f("ix_ledger_entries_store_id_at_type_id"),
        "ledger_entries",
        ["store_id", "at", "type", "id"],
        postgresql_include=["amount"],
    )
    op.create_index(
        op.f("ix_ledger_entries_store_id_type_at"),
        "ledger_entries",
        ["store_id", "type", "at"],
        postgresql_include=["amount"],
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("store_name", sa.Text(), nullable=False),
        sa.Column("store_address", sa.Text(), nullable=False),
        sa.Column("store_phone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("cutoff_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("sales", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("delivery_fees", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("render_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("render_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_invoices_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "store_id", "period_start", name=op.f("uq_invoices_store_id_period_start")
        ),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_invoices_sequence_number")),
    )
    op.create_index(
        op.f("ix_invoices_render_at"),
        "invoices",
        ["render_at"],
        postgresql_where=sa.text("render_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("invoices")
    op.drop_table("ledger_entries")
