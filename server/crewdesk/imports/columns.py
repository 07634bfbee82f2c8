"""The columns of a user import, and the header titles that identify them."""

import re
from enum import StrEnum


class ImportColumn(StrEnum):
    EMAIL = "email"
    FULL_NAME = "fullName"
    ROLE = "role"
    EMPLOYEE_NUMBER = "employeeNumber"
    APPROVER_EMAIL = "approverEmail"
    YEARLY_ENTITLEMENT = "yearlyEntitlement"
    OPENING_BALANCE = "openingBalance"


REQUIRED_COLUMNS = (ImportColumn.EMAIL, ImportColumn.FULL_NAME, ImportColumn.EMPLOYEE_NUMBER)

# In order of precedence. The first title of each column is the template's.
COLUMN_TITLES = {
    ImportColumn.EMAIL: ["Email", "Email address", "البريد الإلكتروني"],
    ImportColumn.FULL_NAME: ["Full name", "Employee name", "Name", "الاسم الكامل", "الاسم"],
    ImportColumn.ROLE: ["Role", "الدور"],
    ImportColumn.EMPLOYEE_NUMBER: [
        "Employee number",
        "Employee no.",
        "الرقم الوظيفي",
        "رقم الموظف",
    ],
    ImportColumn.APPROVER_EMAIL: ["Approver email", "بريد المعتمد"],
    ImportColumn.YEARLY_ENTITLEMENT: ["Yearly entitlement", "Entitlement", "الاستحقاق السنوي"],
    ImportColumn.OPENING_BALANCE: ["Opening balance", "الرصيد الافتتاحي"],
}

IGNORED_TITLE_PART = re.compile(r"\((days|optional|required)\)|[\W_]")


def normalize_title(title: str) -> str:
    """Reduce "E-mail *", "EMAIL" and "Email (required)" to the same key."""
    return IGNORED_TITLE_PART.sub("", title.casefold())


def match_columns(titles: list[str]) -> dict[ImportColumn, list[int]]:
    """Map each column in `titles` to the indexes of its highest-precedence title."""
    title_keys = [normalize_title(title) for title in titles]
    indexes_by_column = {}
    for column, accepted_titles in COLUMN_TITLES.items():
        for accepted_key in map(normalize_title, accepted_titles):
            if indexes := [index for index, key in enumerate(title_keys) if key == accepted_key]:
                indexes_by_column[column] = indexes
                break
    return indexes_by_column
