"""Rows of other domains that request tests need in their arrange step."""

from datetime import date
from uuid import uuid4

from crewdesk.dependents.models import Dependent
from crewdesk.documents.models import Document
from crewdesk.sites.models import SiteAssignment


def build_document(owner, **overrides):
    defaults = {
        "contractor_id": owner.contractor_id,
        "owner_id": owner.id,
        "doc_type": "other",
        "file_name": "scan.pdf",
        "mime_type": "application/pdf",
        "size_bytes": 1024,
        "storage_key": uuid4().hex,
    }
    return Document(**defaults | overrides)


def build_dependent(owner, full_name="Sara Khan"):
    return Dependent(
        user_id=owner.id, full_name=full_name, relation="child", birth_date=date(2019, 4, 2)
    )


def build_assignment(user, site_code="JUB-02", start_date=date(2027, 1, 1), end_date=None):
    return SiteAssignment(
        user_id=user.id, site_code=site_code, start_date=start_date, end_date=end_date
    )
