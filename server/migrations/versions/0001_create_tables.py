"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "alert_checkpoint",
        sa.Column("id", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "app_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("home_lat", sa.Float(), nullable=True),
        sa.Column("home_lng", sa.Float(), nullable=True),
        sa.Column("postcode", sa.String(), nullable=True),
        sa.Column(
            "location_source", sa.Enum("DEVICE", "POSTCODE", name="locationsource"), nullable=True
        ),
        sa.Column("default_radius_miles", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "listing",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("source_url", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("photo_url", sa.String(), nullable=True),
        sa.Column("asking_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("seller_display", sa.String(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "refresh_scope",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("radius_miles", sa.Integer(), nullable=True),
        sa.Column("query", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "sale",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("price_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("sold_at", sa.Date(), nullable=False),
        sa.Column("condition", sa.String(), nullable=False),
        sa.Column("title_tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_sale_title_tokens", "sale", ["title_tokens"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "sales_fetch",
        sa.Column("query", sa.String(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("query"),
    )
    op.create_table(
        "source_pause",
        sa.Column("source_name", sa.Enum("LISTINGS", "SALES", name="sourcename"), nullable=False),
        sa.Column("resume_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("source_name"),
    )
    op.create_table(
        "alert",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["listing_id"], ["listing.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "listing_id"),
    )
    op.create_index(op.f("ix_alert_listing_id"), "alert", ["listing_id"], unique=False)
    op.create_index(
        "ix_alert_pending",
        "alert",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_index("ix_alert_user_id_sent_at", "alert", ["user_id", "sent_at"], unique=False)
    op.create_table(
        "listing_confirmation",
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["listing_id"], ["listing.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("listing_id"),
    )
    op.create_table(
        "missing_listing",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.Column("missing_duration", sa.Interval(), nullable=False),
        sa.ForeignKeyConstraint(["scope_id"], ["refresh_scope.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("scope_id", "listing_id"),
    )
    op.create_index(
        op.f("ix_missing_listing_listing_id"), "missing_listing", ["listing_id"], unique=False
    )
    op.create_table(
        "refresh_result",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("listing_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["scope_id"], ["refresh_scope.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("scope_id"),
    )
    op.create_table(
        "saved_search",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("query", sa.String(), nullable=False),
        sa.Column("query_tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("radius_miles", sa.Integer(), nullable=True),
        sa.Column("min_profit_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("sort", sa.Enum("SCORE", "PROFIT", "ROI", name="decksort"), nullable=False),
        sa.Column("alerts_enabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_saved_search_query_tokens",
        "saved_search",
        ["query_tokens"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_saved_search_user_id"), "saved_search", ["user_id"], unique=False)
    op.create_table(
        "search_summary",
        sa.Column("search_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("best_listing_id", sa.String(), nullable=True),
        sa.Column("best_profit_gbp", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("new_listing_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["search_id"], ["saved_search.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("search_id"),
    )
