"""Import calls and file builders that tests share."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

HEADER = "Email,Full name,Role,Employee number,Approver email,Yearly entitlement,Opening balance"
DEFAULT_CELLS = {
    "email": "anil@example.com",
    "full_name": "Anil Thapa",
    "role": "",
    "employee_number": "00123",
    "approver_email": "",
    "yearly_entitlement": "30",
    "opening_balance": "",
}
FIRST_SHEET_PATH = "xl/worksheets/sheet1.xml"


def build_line(**cells):
    """Build the CSV line of a new user, in the order of HEADER."""
    return ",".join((DEFAULT_CELLS | cells).values())


def build_user_line(user, **cells):
    """Build the CSV line of an existing user, whose optional cells are blank by default."""
    user_cells = {
        "email": user.email,
        "full_name": user.full_name,
        "employee_number": user.employee_number,
        "yearly_entitlement": "",
    }
    return build_line(**user_cells | cells)


def build_csv(*lines, header=HEADER):
    return "\n".join([header, *lines]).encode()


def create_workbook(**cells):
    """Create a workbook with HEADER in row 1 and one user in row 2."""
    workbook = Workbook()
    workbook.active.append(HEADER.split(","))
    workbook.active.append(list((DEFAULT_CELLS | cells).values()))
    return workbook


def replace_sheet_xml(content, old_xml, new_xml):
    buffer = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(buffer, "w", ZIP_DEFLATED) as target:
        parts = {path: source.read(path) for path in source.namelist()}
        assert old_xml in parts[FIRST_SHEET_PATH]
        parts[FIRST_SHEET_PATH] = parts[FIRST_SHEET_PATH].replace(old_xml, new_xml)
        for path, part in parts.items():
            target.writestr(path, part)
    return buffer.getvalue()


async def preview_import(client, content):
    return await client.post("/users/import?dryRun=true", files={"file": ("users", content)})


async def apply_import(client, content):
    return await client.post("/users/import?dryRun=false", files={"file": ("users", content)})


async def find_user(client, email="anil@example.com"):
    [user] = (await client.get("/users", params={"search": email})).json()["items"]
    return user


def list_cell_errors(response):
    return [(error["row"], error["column"], error["code"]) for error in response.json()["errors"]]


def get_action_counts(response):
    result = response.raise_for_status().json()
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]
