from datetime import datetime

import pytest

from quidflip.flips.models import FlipStatus


def get_summary(client):
    return client.get("/profit").json()


def test_new_user_has_empty_months_up_to_today(client):
    summary = get_summary(client)

    assert summary["taxYear"] == {
        "label": "2026/27",
        "startsOn": "2026-04-06",
        "endsOn": "2027-04-05",
    }
    assert [month["profitGBP"] for month in summary["months"]] == [0] * 10
    assert summary["stock"] == {"itemCount": 0, "paidGBP": 0, "estimatedProfitGBP": 0}


def test_actual_profit_stands_beside_the_estimate(client, create_record):
    create_record()
    create_record(sold_gbp=100)

    summary = get_summary(client)

    assert (summary["profitGBP"], summary["estimatedProfitGBP"]) == (65.64, 138.20)


def test_profit_is_grouped_by_month_of_sale(client, create_record):
    for sold_on in ("2026-11-30", "2026-12-01", "2026-12-31"):
        create_record(sold_on=sold_on)

    months = get_summary(client)["months"]

    assert [(month["month"], month["profitGBP"]) for month in months[-3:]] == [
        ("2026-11-01", 87.82),
        ("2026-12-01", 175.64),
        ("2027-01-01", 0),
    ]


@pytest.mark.parametrize(("sold_on", "expected_count"), [("2026-04-05", 0), ("2026-04-06", 1)])
def test_tax_year_starts_on_6_april(client, create_record, sold_on, expected_count):
    create_record(sold_on=sold_on)

    assert get_summary(client)["soldCount"] == expected_count


@pytest.mark.parametrize(
    ("now", "expected_label", "expected_month_count"),
    [("2027-04-05T22:59Z", "2026/27", 13), ("2027-04-05T23:00Z", "2027/28", 1)],
)
def test_tax_year_changes_at_london_midnight(
    client, clock, now, expected_label, expected_month_count
):
    clock.now = datetime.fromisoformat(now)

    summary = get_summary(client)

    assert summary["taxYear"]["label"] == expected_label
    assert len(summary["months"]) == expected_month_count


def test_status_decides_whether_a_flip_is_stock_or_a_sale(client, create_record):
    for status in FlipStatus:
        create_record(status=status)

    summary = get_summary(client)

    assert summary["soldCount"] == 1
    assert summary["stock"] == {"itemCount": 1, "paidGBP": 90, "estimatedProfitGBP": 79.10}


def test_stock_bought_above_break_even_is_an_estimated_loss(client, create_record):
    create_record(status=FlipStatus.BOUGHT, paid_gbp=180)

    assert get_summary(client)["stock"]["estimatedProfitGBP"] == -10.90


def test_recent_sales_are_the_latest_ten(client, create_record):
    for day in range(10, 22):
        create_record(sold_on=f"2026-12-{day}")

    sale_dates = [sale["soldOn"] for sale in get_summary(client)["recentSales"]]

    assert sale_dates == [f"2026-12-{day}" for day in range(21, 11, -1)]
