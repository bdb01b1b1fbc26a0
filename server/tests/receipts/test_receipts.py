from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import UUID

import pytest
import uharfbuzz
from pypdf import PdfReader

from landfall.i18n import Locale
from landfall.orders.receipt_links import create_receipt_url
from landfall.receipts.content import Receipt, Section
from landfall.receipts.fonts import select_font, select_shaping_script, subset_font
from landfall.receipts.pdf import render_receipt
from tests.helpers.esims import add_companion
from tests.helpers.orders import (
    add_credit,
    add_plan,
    buy_plan,
    get_order,
    post_refund_request,
    refund_order,
    start_order,
)


@pytest.fixture(autouse=True)
def set_date(time_machine):
    time_machine.move_to(datetime(2027, 3, 14, 12, tzinfo=UTC))


@pytest.fixture
def order(context, client, fakes, run_jobs, user):
    add_credit(context, user, 300)
    return buy_plan(client, fakes, run_jobs, user, add_plan(context))


def extract_text(content):
    [page] = PdfReader(BytesIO(content)).pages
    return " ".join(page.extract_text().split())


def read_receipt(client, order):
    return extract_text(client.get(order["receiptUrl"]).content)


def render_name(name, locale=Locale.EN):
    sections = [Section(heading="Plan", rows=[("Traveller", name)])]
    receipt = Receipt(
        locale=locale,
        title="Receipt",
        number="1",
        status="Paid",
        sections=sections,
        footer_lines=[],
    )
    return extract_text(render_receipt(receipt))


def shape_text(font_content, text):
    font = uharfbuzz.Font(uharfbuzz.Face(font_content))
    buffer = uharfbuzz.Buffer()
    buffer.add_str(text)
    buffer.guess_segment_properties()
    uharfbuzz.shape(font, buffer)
    return [
        (font.get_glyph_name(glyph.codepoint), position.position)
        for glyph, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True)
    ]


def test_receipt_is_a_named_pdf(client, order):
    headers = client.get(order["receiptUrl"]).headers

    assert headers["Content-Type"] == "application/pdf"
    assert headers["Content-Disposition"] == 'inline; filename="Landfall-LF-0000001.pdf"'


def test_receipt_states_the_order(client, order):
    assert read_receipt(client, order) == (
        "Landfall LF-0000001 Receipt Paid "
        "Prepaid data plan Destination Japan Data 10 GB Validity 30 days from first connection "
        "Price Subtotal €20.00 First-order discount -€2.00 Credit -€3.00 Total €15.00 "
        f"Payment Paid on March 14, 2027 Payment reference {order['paymentRef']} "
        f"Order {order['id']} "
        "Landfall GmbH Beispielstraße 1, 10115 Berlin, Germany VAT ID DE000000000 "
        "support@landfall.example"
    )


def test_receipt_shows_a_requested_refund(client, user, order):
    post_refund_request(client, user, order)

    assert "Receipt Refund requested" in read_receipt(client, get_order(client, user, order))


def test_receipt_shows_what_a_refund_returned(context, client, run_jobs, user, order):
    refunded_order = refund_order(context, client, run_jobs, user, order)

    assert "Amount refunded €15.00 Credit returned €3.00" in read_receipt(client, refunded_order)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Наталья", "Наталья"),
        ("Mia 🎌", "Mia"),
        ("由紀", "Number ending in 5678"),
        ("김민준 K", "Number ending in 5678"),
        ("❤️", "Number ending in 5678"),
    ],
)
def test_receipt_identifies_the_companion(context, client, fakes, run_jobs, user, name, expected):
    companion_id = add_companion(client, user, name=name, phone="+33612345678")["id"]

    order = buy_plan(client, fakes, run_jobs, user, add_plan(context), assigneeId=companion_id)

    assert f"Traveller {expected} Price" in read_receipt(client, order)


def test_expired_link_is_explained(client, order, time_machine):
    time_machine.shift(timedelta(days=2))

    response = client.get(order["receiptUrl"])

    assert response.status_code == 404
    assert "This link has expired" in response.text


def test_session_token_opens_no_receipt(client, user, order):
    session_token = user.headers["Authorization"].removeprefix("Bearer ")

    assert client.get(f"/receipts/{session_token}").status_code == 404


def test_unpaid_order_has_no_receipt(context, client, user):
    order = start_order(client, user, add_plan(context))

    assert client.get(create_receipt_url(context.settings, UUID(order["id"]))).status_code == 404


@pytest.mark.parametrize(
    "name", ["Zoë Łukasiewicz", "Nguyễn", "Ελένη", "ليلى", "נועה", "ნინო", "प्रिया", "สมชาย"]
)
def test_script_has_glyphs(name):
    assert select_font(name, bold=False)[1] == name


@pytest.mark.parametrize(
    "name", ["Nguyễn", "Sofia (Ελένη)", "عبد الله", "آلاء", "שָׂרָה", "श्रीमती क़ादिर", "น้ำฝน"]
)
def test_font_subset_shapes_text_as_the_whole_font_does(name):
    font, text = select_font(name, bold=False)

    assert shape_text(subset_font(font, text), text) == shape_text(font.content, text)


def test_character_without_a_glyph_prints_as_a_question_mark():
    assert "Traveller Yuki ?? ?" in render_name("Yuki 由紀 🎌")


def test_markup_in_a_name_stays_text():
    assert "**Mia** {nb} <b>" in render_name("**Mia** {nb} <b>")


@pytest.mark.parametrize("locale", [Locale.EN, Locale.AR])
def test_longest_name_wraps_on_one_page(locale):
    assert render_name("W" * 60, locale).count("W") == 60


@pytest.mark.parametrize(("name", "expected_script"), [("Priya प्रिया", "Deva"), ("ليلى", None)])
def test_devanagari_is_shaped_even_after_latin(name, expected_script):
    assert select_shaping_script(name) == expected_script
