"""Generates the small PDF and PNG files of the sample documents."""

import struct
import zlib
from collections.abc import Sequence

CARD_WIDTH = 640
CARD_HEIGHT = 400
# (left, top, right, bottom, RGB): a background, a header, a portrait and four lines of text.
CARD_RECTANGLES = [
    (0, 0, 640, 400, "f2f5f0"),
    (0, 0, 640, 80, "1f6b4a"),
    (32, 30, 300, 50, "ffffff"),
    (32, 120, 200, 340, "d3dbd5"),
    (84, 160, 148, 240, "7d8b83"),
    (56, 256, 176, 340, "7d8b83"),
    (236, 128, 560, 152, "39443e"),
    (236, 190, 480, 206, "9aa69f"),
    (236, 244, 590, 260, "9aa69f"),
    (236, 298, 420, 314, "9aa69f"),
]


def build_pdf(title: str, lines: Sequence[str]) -> bytes:
    """Return one A4 page. The text is limited to Windows-1252, the encoding of its font."""
    body_text = " ".join(f"<{line.encode('cp1252').hex()}> '" for line in lines)
    content = (
        "0.12 0.29 0.42 rg 0 732 595 110 re f "
        f"BT 1 g /F1 30 Tf 56 776 Td <{title.encode('cp1252').hex()}> Tj "
        f"0.15 g /F1 18 Tf 34 TL 0 -70 Td {body_text} ET"
    )
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R "
        "/Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(content)} >>\nstream\n{content}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    ]
    entry_count = len(objects) + 1
    body = "%PDF-1.4\n"
    xref_table = f"xref\n0 {entry_count}\n0000000000 65535 f \n"
    for object_number, definition in enumerate(objects, start=1):
        xref_table += f"{len(body):010} 00000 n \n"
        body += f"{object_number} 0 obj\n{definition}\nendobj\n"
    trailer = f"trailer\n<< /Size {entry_count} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return (body + xref_table + trailer).encode("ascii")


def build_png_chunk(chunk_type: bytes, data: bytes) -> bytes:
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)


def build_card_png() -> bytes:
    """Return a schematic identity card as 8-bit RGB."""
    rows = [bytearray(CARD_WIDTH * 3) for _ in range(CARD_HEIGHT)]
    for left, top, right, bottom, color in CARD_RECTANGLES:
        for row in rows[top:bottom]:
            row[left * 3 : right * 3] = bytes.fromhex(color) * (right - left)
    return (
        b"\x89PNG\r\n\x1a\n"
        + build_png_chunk(b"IHDR", struct.pack(">IIBBBBB", CARD_WIDTH, CARD_HEIGHT, 8, 2, 0, 0, 0))
        + build_png_chunk(b"IDAT", zlib.compress(b"".join(b"\0" + row for row in rows)))
        + build_png_chunk(b"IEND", b"")
    )
