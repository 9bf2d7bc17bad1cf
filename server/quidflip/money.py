from decimal import ROUND_HALF_UP, Decimal

PENNY = Decimal("0.01")


def round_to_pence(amount_gbp: Decimal) -> Decimal:
    return amount_gbp.quantize(PENNY, ROUND_HALF_UP)
