"""Insert the initial fee and postage rates."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(
        """
        INSERT INTO fee_rate (category, final_value_rate, per_order_fee_gbp)
        VALUES ('default', 0.128, 0.30)
        """
    )
    op.execute(
        """
        INSERT INTO postage_rate (parcel_band, postage_gbp)
        VALUES ('large_letter', 2.70), ('small', 5), ('medium', 9), ('large', 14),
               ('collection_only', 0)
        """
    )
