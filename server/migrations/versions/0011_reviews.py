"""Create the tables for reviews."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("reply_edited_count", sa.Integer(), nullable=False),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating_range")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_reviews_order_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_reviews_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("order_id", name=op.f("uq_reviews_order_id")),
    )
    op.create_index(
        op.f("ix_reviews_store_id_created_at_id"), "reviews", ["store_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_reviews_store_id_rating_created_at_id"),
        "reviews",
        ["store_id", "rating", "created_at", "id"],
    )
    op.create_index(
        "ix_reviews_awaiting_reply",
        "reviews",
        ["store_id", "created_at", "id"],
        postgresql_where=sa.text("reply IS NULL"),
    )
    op.create_table(
        "rating_counters",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("replied_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_rating_counters_store_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "rating", name=op.f("pk_rating_counters")),
    )


def downgrade() -> None:
    op.drop_table("rating_counters")
    op.drop_table("reviews")
