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
        "comparable_set",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sale_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("evidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "fee_rate",
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("final_value_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("per_order_fee_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("category"),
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
        sa.Column("repost_key", sa.Uuid(), nullable=False),
        sa.Column("sold_query", sa.String(), nullable=True),
        sa.Column("product_key", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "pending_reason",
            sa.Enum("changed", "outdated", name="pendingreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("no_card_reason", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_listing_pending",
        "listing",
        ["pending_reason", "product_key"],
        unique=False,
        postgresql_where=sa.text("pending_reason IS NOT NULL"),
    )
    op.create_index(op.f("ix_listing_sold_query"), "listing", ["sold_query"], unique=False)
    op.create_table(
        "postage_rate",
        sa.Column(
            "parcel_band",
            sa.Enum(
                "large_letter",
                "small",
                "medium",
                "large",
                "collection_only",
                name="parcelband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("postage_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.PrimaryKeyConstraint("parcel_band"),
    )
    op.create_table(
        "product_name",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("word_prefixes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.Column("last_sold_at", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_index(
        "ix_product_name_sale_count",
        "product_name",
        ["sale_count"],
        unique=False,
        postgresql_where=sa.text("sale_count >= 3"),
    )
    op.create_index(
        "ix_product_name_word_prefixes",
        "product_name",
        ["word_prefixes"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("sale_count >= 3"),
    )
    op.create_table(
        "rate_limit_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("limit_name", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_rate_limit_event_subject",
        "rate_limit_event",
        ["subject", "limit_name", "expires_at"],
        unique=False,
    )
    op.create_table(
        "refresh_scope",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("radius_miles", sa.Integer(), nullable=True),
        sa.Column("query", sa.String(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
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
        "sign_in_code",
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash"),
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
        sa.Column("repost_key", sa.Uuid(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["listing_id"], ["listing.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "listing_id"),
        sa.UniqueConstraint("user_id", "repost_key"),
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
        "alert_base_url",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "auth_session",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_hash"),
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "card_view",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["listing_id"], ["listing.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "listing_id"),
    )
    op.create_index(op.f("ix_card_view_listing_id"), "card_view", ["listing_id"], unique=False)
    op.create_table(
        "entitlement",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Enum("NONE", "MONTHLY", "YEARLY", name="plan"), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_used_trial", sa.Boolean(), nullable=False),
        sa.Column("unlock_credits", sa.Integer(), nullable=False),
        sa.Column("daily_free_viewed", sa.Integer(), nullable=False),
        sa.Column("daily_reset_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("unlock_credits >= 0", name="ck_entitlement_credits"),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "item_check",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("asking_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "valuation", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("evidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "no_card_reason",
            sa.Enum(
                "no_product",
                "multiple_items",
                "too_few_sales",
                "inconsistent_prices",
                name="nomatchreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("suggested_words", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_item_check_user_id"), "item_check", ["user_id"], unique=False)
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
        "saved_flip",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("SAVED", "CONTACTED", "BOUGHT", "SOLD", "PASSED", name="flipstatus"),
            nullable=False,
        ),
        sa.Column("estimated_profit_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("was_saved_while_subscribed", sa.Boolean(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("offer_gbp", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("collect_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_gbp", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("bought_on", sa.Date(), nullable=True),
        sa.Column("sold_gbp", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("sold_on", sa.Date(), nullable=True),
        sa.Column("fees_gbp", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("postage_gbp", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column(
            "listing_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("evidence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
        sa.UniqueConstraint("listing_id", "user_id", name="uq_saved_flip_listing_id"),
    )
    op.create_index(
        "ix_saved_flip_saved_at", "saved_flip", ["user_id", "saved_at", "id"], unique=False
    )
    op.create_index(
        "ix_saved_flip_status", "saved_flip", ["user_id", "status", "saved_at", "id"], unique=False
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
        "store_transaction",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_store_transaction_user_id"), "store_transaction", ["user_id"], unique=False
    )
    op.create_table(
        "swipe",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.Column("repost_key", sa.Uuid(), nullable=False),
        sa.Column("deck_entry_id", sa.BigInteger(), nullable=True),
        sa.Column("direction", sa.Enum("RIGHT", "LEFT", name="swipedirection"), nullable=False),
        sa.Column("swiped_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index("ix_swipe_deck_entry_id", "swipe", ["user_id", "deck_entry_id"], unique=False)
    op.create_index("ix_swipe_listing_id", "swipe", ["listing_id", "user_id"], unique=False)
    op.create_index("ix_swipe_repost_key", "swipe", ["repost_key", "user_id"], unique=False)
    op.create_table(
        "undone_swipe",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_table(
        "unlock",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("unlocked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "listing_id"),
    )
    op.create_index(op.f("ix_unlock_listing_id"), "unlock", ["listing_id"], unique=False)
    op.create_table(
        "valuation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("matched_query", sa.String(), nullable=False),
        sa.Column("asking_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sold_median_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("lower_quartile_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("upper_quartile_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("sold_sample_count", sa.Integer(), nullable=False),
        sa.Column("sold_sample_days", sa.Integer(), nullable=False),
        sa.Column("exclusion_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("final_value_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("per_order_fee_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("fees_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "parcel_band",
            sa.Enum(
                "large_letter",
                "small",
                "medium",
                "large",
                "collection_only",
                name="parcelband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("postage_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("profit_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("roi_pct", sa.Numeric(precision=14, scale=1), nullable=True),
        sa.Column(
            "issues",
            postgresql.ARRAY(
                sa.Enum(
                    "faulty_words",
                    "locked_words",
                    "too_cheap",
                    "low_sample",
                    "no_photo",
                    "stale_post",
                    "far_away",
                    name="issue",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.Column("comparable_set_id", sa.Uuid(), nullable=False),
        sa.Column("figures_digest", sa.Uuid(), nullable=False),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["comparable_set_id"],
            ["comparable_set.id"],
        ),
        sa.ForeignKeyConstraint(["listing_id"], ["listing.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_valuation_comparable_set_id"), "valuation", ["comparable_set_id"], unique=False
    )
    op.create_index(op.f("ix_valuation_listing_id"), "valuation", ["listing_id"], unique=False)
    op.create_index(
        "ix_valuation_superseded_at",
        "valuation",
        ["superseded_at"],
        unique=False,
        postgresql_where=sa.text("superseded_at IS NOT NULL"),
    )
    op.create_table(
        "deck_entry",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("listing_id", sa.String(), nullable=False),
        sa.Column("valuation_id", sa.Uuid(), nullable=False),
        sa.Column("repost_key", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("profit_gbp", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("roi_pct", sa.Numeric(precision=14, scale=1), nullable=False),
        sa.Column("flip_score", sa.SmallInteger(), nullable=False),
        sa.Column("far_away_score", sa.SmallInteger(), nullable=False),
        sa.Column("title_tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("token_signature", postgresql.BIT(length=128), nullable=False),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["listing_id"], ["listing.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["valuation_id"], ["valuation.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("listing_id"),
    )
    op.create_index(
        "ix_deck_entry_far_away_score",
        "deck_entry",
        ["far_away_score", "id", "lat", "lng", "profit_gbp"],
        unique=False,
        postgresql_include=["token_signature"],
    )
    op.create_index(
        "ix_deck_entry_flip_score",
        "deck_entry",
        ["flip_score", "id", "lat", "lng", "profit_gbp"],
        unique=False,
        postgresql_include=["token_signature"],
    )
    op.create_index(
        "ix_deck_entry_position",
        "deck_entry",
        ["lat", "lng", "profit_gbp"],
        unique=False,
        postgresql_include=["token_signature", "id", "flip_score", "far_away_score", "roi_pct"],
    )
    op.create_index(
        "ix_deck_entry_profit_gbp",
        "deck_entry",
        ["profit_gbp", "id", "lat", "lng"],
        unique=False,
        postgresql_include=["token_signature"],
    )
    op.create_index(
        "ix_deck_entry_roi_pct",
        "deck_entry",
        ["roi_pct", "id", "lat", "lng", "profit_gbp"],
        unique=False,
        postgresql_include=["token_signature"],
    )
    op.create_index(
        "ix_deck_entry_sample",
        "deck_entry",
        ["lat", "lng"],
        unique=False,
        postgresql_include=["token_signature"],
        postgresql_where=sa.text("mod(id, 512) = 0"),
    )
    op.create_index(
        "ix_deck_entry_title_tokens",
        "deck_entry",
        ["title_tokens"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_deck_entry_updated_at"), "deck_entry", ["updated_at"], unique=False)
    op.create_index(
        op.f("ix_deck_entry_valuation_id"), "deck_entry", ["valuation_id"], unique=False
    )
    op.create_table(
        "search_summary",
        sa.Column("search_id", sa.Uuid(), nullable=False),
        sa.Column("criteria_digest", sa.Uuid(), nullable=False),
        sa.Column("best_listing_id", sa.String(), nullable=True),
        sa.Column("best_profit_gbp", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("new_listing_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["search_id"], ["saved_search.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("search_id"),
    )
