"""The cell styles of generated workbooks. They stay legible on a black-and-white printer."""

from enum import StrEnum

from openpyxl.styles import Alignment, Border, Font, NamedStyle, PatternFill, Side
from openpyxl.styles.numbers import FORMAT_TEXT

REGULAR_FONT = Font(name="Calibri", size=11)
BOLD_FONT = Font(name="Calibri", size=11, bold=True)
TITLE_FONT = Font(name="Calibri", size=16, bold=True, color="C2410C")

GRID_LINE = Side(style="thin", color="BDB7B0")
GRID_BORDER = Border(left=GRID_LINE, right=GRID_LINE, top=GRID_LINE, bottom=GRID_LINE)
SIGNATURE_BORDER = Border(top=Side(style="thin"))

HEADER_FILL = PatternFill("solid", fgColor="FFF3EA")
SHADED_FILL = PatternFill("solid", fgColor="EDEBE8")

# Long text shrinks, because not every program increases the row height for wrapped text.
TEXT_ALIGNMENT = Alignment(horizontal="left", vertical="center", shrink_to_fit=True)
NUMBER_ALIGNMENT = Alignment(horizontal="center", vertical="center", shrink_to_fit=True)


class CellStyle(StrEnum):
    TITLE = "Sheet title"
    LABEL = "Sheet label"
    TEXT = "Table text"
    TEXT_HEADER = "Table text header"
    NUMBER = "Table number"
    NUMBER_HEADER = "Table number header"
    SHADED_NUMBER = "Table shaded number"
    TOTAL = "Table total"
    SIGNATURE = "Signature line"


def create_table_style(
    style: CellStyle, font: Font, alignment: Alignment, fill: PatternFill | None = None
) -> NamedStyle:
    return NamedStyle(style.value, font=font, alignment=alignment, fill=fill, border=GRID_BORDER)


def create_named_styles() -> list[NamedStyle]:
    """Return new instances, because a NamedStyle binds to one workbook."""
    text_style = create_table_style(CellStyle.TEXT, REGULAR_FONT, TEXT_ALIGNMENT)
    # Keeps leading zeros and a leading "=" as text when somebody edits the cell.
    text_style.number_format = FORMAT_TEXT
    heading_alignment = Alignment(horizontal="left")
    return [
        NamedStyle(CellStyle.TITLE.value, font=TITLE_FONT, alignment=heading_alignment),
        NamedStyle(CellStyle.LABEL.value, font=REGULAR_FONT, alignment=heading_alignment),
        NamedStyle(CellStyle.SIGNATURE.value, font=REGULAR_FONT, border=SIGNATURE_BORDER),
        text_style,
        create_table_style(CellStyle.TEXT_HEADER, BOLD_FONT, TEXT_ALIGNMENT, HEADER_FILL),
        create_table_style(CellStyle.NUMBER, REGULAR_FONT, NUMBER_ALIGNMENT),
        create_table_style(CellStyle.NUMBER_HEADER, BOLD_FONT, NUMBER_ALIGNMENT, HEADER_FILL),
        create_table_style(CellStyle.SHADED_NUMBER, REGULAR_FONT, NUMBER_ALIGNMENT, SHADED_FILL),
        create_table_style(CellStyle.TOTAL, BOLD_FONT, NUMBER_ALIGNMENT, HEADER_FILL),
    ]
