"""Draws a receipt on an A4 page. Lengths are in millimetres."""

from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import babel
from fpdf import FPDF, Align, XPos, YPos

from landfall.pages.static_files import STATIC_DIRECTORY
from landfall.receipts.content import Receipt, Row, Section
from landfall.receipts.fonts import select_font, select_shaping_script, subset_font

BRAND_NAME = "Landfall"

NAVY = "#0B1F36"
GOLD = "#E6BE5A"
WHITE = "#FFFFFF"
HEADER_MUTED = "#C3D0E0"
TEXT = "#0F1B2A"
MUTED = "#5B6878"
BORDER = "#E2E7EE"

PAGE_WIDTH = 210
MARGIN = 20
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
LABEL_WIDTH = 62
HEADER_HEIGHT = 52
LOGO_SIZE = 10
FOOTER_TOP = 258


@dataclass(frozen=True)
class TextStyle:
    size_points: float
    color: str
    bold: bool = False
    line_height: float = 6.6


BRAND_STYLE = TextStyle(18, WHITE, bold=True, line_height=LOGO_SIZE)
TITLE_STYLE = TextStyle(26, WHITE, bold=True, line_height=12)
STATUS_STYLE = TextStyle(13, GOLD, bold=True, line_height=12)
NUMBER_STYLE = TextStyle(11, HEADER_MUTED, line_height=LOGO_SIZE)
HEADING_STYLE = TextStyle(12.5, TEXT, bold=True, line_height=9)
LABEL_STYLE = TextStyle(10.5, MUTED)
VALUE_STYLE = TextStyle(10.5, TEXT)
TOTAL_STYLE = TextStyle(16, TEXT, bold=True, line_height=11)
FOOTER_STYLE = TextStyle(9, MUTED, line_height=4.8)


class ReceiptDocument:
    """Positions are offsets from the start margin, which is the right one in Arabic."""

    def __init__(self, receipt: Receipt, font_directory: Path) -> None:
        self.receipt = receipt
        self.text = " ".join([BRAND_NAME, *receipt.list_texts()])
        self.font_directory = font_directory
        self.is_right_to_left = babel.Locale(receipt.locale).text_direction == "rtl"
        self.pdf = FPDF(format="A4")

    def render(self) -> bytes:
        self.pdf.set_title(f"{self.receipt.title} {self.receipt.number}")
        self.pdf.set_lang(self.receipt.locale)
        self.pdf.set_auto_page_break(auto=True, margin=12)
        self.pdf.c_margin = 0
        # Without an alias, "{nb}" in a name stays text and does not become the page count.
        self.pdf.alias_nb_pages("")
        self.pdf.add_page()
        self.draw_header()
        for section in self.receipt.sections:
            self.draw_section(section)
        self.pdf.set_y(max(self.pdf.y, FOOTER_TOP))
        for line in self.receipt.footer_lines:
            self.draw_text(line, FOOTER_STYLE)
        return bytes(self.pdf.output())

    def draw_header(self) -> None:
        self.pdf.set_fill_color(NAVY)
        self.pdf.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT, style="F")
        self.pdf.set_y(13)
        logo_path = STATIC_DIRECTORY / "logo.svg"
        self.pdf.image(logo_path, self.get_x(-1, LOGO_SIZE), self.pdf.y, LOGO_SIZE, LOGO_SIZE)
        row = (BRAND_NAME, self.receipt.number)
        self.draw_row(row, BRAND_STYLE, NUMBER_STYLE, offset=LOGO_SIZE + 2)
        self.pdf.set_y(31)
        self.draw_row((self.receipt.title, self.receipt.status), TITLE_STYLE, STATUS_STYLE)
        self.pdf.set_y(HEADER_HEIGHT + 8)

    def draw_section(self, section: Section) -> None:
        self.draw_text(section.heading, HEADING_STYLE)
        for row in section.rows:
            self.draw_row(row, LABEL_STYLE, VALUE_STYLE)
        if section.total_row:
            self.draw_row(section.total_row, TOTAL_STYLE, TOTAL_STYLE)
        self.pdf.set_draw_color(BORDER)
        self.pdf.line(MARGIN, self.pdf.y + 4, PAGE_WIDTH - MARGIN, self.pdf.y + 4)
        self.pdf.ln(8)

    def draw_row(
        self, row: Row, label_style: TextStyle, value_style: TextStyle, offset: float = 0
    ) -> None:
        label, value = row
        top = self.pdf.y
        self.draw_text(label, label_style, offset=offset, width=LABEL_WIDTH)
        label_bottom = self.pdf.y
        self.pdf.set_y(top)
        value_width = CONTENT_WIDTH - LABEL_WIDTH
        self.draw_text(value, value_style, offset=LABEL_WIDTH, width=value_width, align_end=True)
        self.pdf.set_y(max(self.pdf.y, label_bottom))

    def draw_text(
        self,
        text: str,
        style: TextStyle,
        *,
        offset: float = 0,
        width: float = CONTENT_WIDTH,
        align_end: bool = False,
    ) -> None:
        font, printable_text = select_font(text, bold=style.bold)
        # fpdf2 reads fonts only from files.
        font_path = self.font_directory / f"{font.name}.ttf"
        if not font_path.exists():
            font_path.write_bytes(subset_font(font, self.text))
            self.pdf.add_font(font.name, fname=font_path)
        self.pdf.set_font(font.name, size=style.size_points)
        self.pdf.set_text_shaping(script=select_shaping_script(printable_text))
        self.pdf.set_text_color(style.color)
        self.pdf.set_x(self.get_x(offset, width))
        self.pdf.multi_cell(
            width,
            style.line_height,
            printable_text,
            align=Align.R if align_end != self.is_right_to_left else Align.L,
            new_x=XPos.LMARGIN,
            new_y=YPos.NEXT,
        )

    def get_x(self, offset: float, width: float) -> float:
        return PAGE_WIDTH - MARGIN - offset - width if self.is_right_to_left else MARGIN + offset


def render_receipt(receipt: Receipt) -> bytes:
    with TemporaryDirectory() as font_directory:
        return ReceiptDocument(receipt, Path(font_directory)).render()
