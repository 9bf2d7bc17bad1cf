"""The deck table's indexes. All but the token index answer a scan without reading the table."""

from sqlalchemy import Index, text

SAMPLE_INTERVAL = 512
IS_SAMPLED = text(f"mod(id, {SAMPLE_INTERVAL}) = 0")


def build_deck_indexes() -> tuple[Index, ...]:
    sort_columns = ("flip_score", "far_away_score", "roi_pct")
    return (
        *(
            Index(
                f"ix_deck_entry_{name}",
                name,
                "id",
                "lat",
                "lng",
                "profit_gbp",
                postgresql_include=["token_signature"],
            )
            for name in sort_columns
        ),
        Index(
            "ix_deck_entry_profit_gbp",
            "profit_gbp",
            "id",
            "lat",
            "lng",
            postgresql_include=["token_signature"],
        ),
        Index(
            "ix_deck_entry_position",
            "lat",
            "lng",
            "profit_gbp",
            postgresql_include=["token_signature", "id", *sort_columns],
        ),
        Index(
            "ix_deck_entry_sample",
            "lat",
            "lng",
            postgresql_include=["token_signature"],
            postgresql_where=IS_SAMPLED,
        ),
        Index("ix_deck_entry_title_tokens", "title_tokens", postgresql_using="gin"),
    )
