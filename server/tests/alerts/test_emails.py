import re
from email import message_from_bytes

import pytest
from aiosmtplib.email import flatten_message

pytestmark = pytest.mark.usefixtures("search")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_body_holds_the_figures_link_and_notice(create_new_card, send_alerts, subtype):
    card = create_new_card(lat=51.53)

    body = send_alerts()[0].get_body(subtype).get_content()

    expected_texts = ["+£69.10", "£200.00", "£100.00", "£30.90", "2 miles away", "estimates"]
    assert [text for text in [*expected_texts, card.listing.source_url] if text not in body] == []


def test_faulty_items_profit_is_labelled_if_it_works(create_new_card, send_alerts):
    create_new_card(description="cracked screen")

    [message] = send_alerts()

    assert message["Subject"] == "+£69.10 profit if it works: iPhone 12 128GB"
    assert "May be faulty" in message.get_body("html").get_content()


def test_email_shows_the_best_10_and_counts_the_rest(create_new_card, send_alerts):
    for asking_gbp in range(111, 99, -1):
        create_new_card(asking_gbp=asking_gbp)

    body = send_alerts()[0].get_body("plain").get_content()

    assert re.findall(r"asking £(\d+)", body) == [str(amount) for amount in range(100, 110)]
    assert "And 2 more" in body


def test_listing_markup_stays_text(session, create_new_card, send_alerts):
    card = create_new_card(source_url='https://classifieds.example/"><b>link')
    card.listing.title = "<b>iPhone</b> {{ 7 * 7 }}"
    session.commit()

    html = send_alerts()[0].get_body("html").get_content()

    assert "&lt;b&gt;iPhone&lt;/b&gt; {{ 7 * 7 }}" in html
    assert "<b>" not in html


@pytest.mark.parametrize(
    "title", ["iPhone\r\nCc: a@example.com", "=?utf-8?q?=0ACc:_a@example.com?="]
)
def test_title_cannot_add_a_header(session, create_new_card, send_alerts, title):
    create_new_card().listing.title = title
    session.commit()

    [message] = send_alerts()

    assert "Cc" not in message_from_bytes(flatten_message(message))


def test_one_click_headers_are_sent_unencoded(create_new_card, send_alerts):
    create_new_card()

    content = flatten_message(send_alerts()[0])

    assert re.search(rb"\r\nList-Unsubscribe: <https://api\.quidflip\.example/\S+>\r\n", content)
    assert b"\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n" in content
