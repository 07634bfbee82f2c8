"""A valid call for each operation that has inputs, addressed to the records of records.py."""

from tests.auth.api import NEW_PASSWORD, PASSWORD
from tests.contractors.api import DEFAULT_SETTINGS
from tests.documents.api import PDF_CONTENT
from tests.imports.api import build_csv, build_line
from tests.timesheets.api import build_entry

FIRST_VERSION = {"version": 1}
OPERATIONS_ON_OWNER = [
    "list_requests",
    "get_request_limits",
    "get_vacation_balance",
    "list_ledger_entries",
    "list_timesheets",
    "list_timesheet_weeks",
    "list_documents",
    "list_dependents",
]


def build_auth_calls(credentials):
    code_challenge = {"challengeToken": credentials["code_token"]}
    refresh_call = {"body": {"refreshToken": credentials["refresh_token"]}}
    return {
        "log_in": {"body": {"email": credentials["email"], "password": PASSWORD}},
        "verify_code": {"body": code_challenge | {"code": credentials["code"]}},
        "resend_code": {"body": code_challenge},
        "set_password": {
            "body": {"challengeToken": credentials["password_token"], "password": NEW_PASSWORD}
        },
        "start_password_reset": {"body": {"email": credentials["email"]}},
        "change_password": {"body": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}},
        "refresh_session": refresh_call,
        "log_out": refresh_call,
        "update_preferences": {"body": FIRST_VERSION | {"language": "ar"}},
        "mark_notifications_read": {"body": {"ids": None}},
    }


def build_request_calls(ids):
    def build_action_call(request_name, version):
        body = {"version": version, "comment": "As discussed"}
        return {"path": {"request_id": ids[request_name]}, "body": body}

    draft = {"request_id": ids["draft"]}
    return {
        "create_request": {"body": {"type": "vacation", "payload": {}}},
        "get_request": {"path": {"request_id": ids["submitted"]}},
        "get_request_facts": {"path": {"request_id": ids["submitted"]}},
        "update_request": {"path": draft, "body": FIRST_VERSION | {"payload": {}}},
        "delete_request": {"path": draft, "query": FIRST_VERSION},
        "submit_request": build_action_call("draft", 1),
        "resubmit_request": build_action_call("returned", 3),
        "withdraw_request": build_action_call("submitted", 2),
        "approve_request": build_action_call("submitted", 2),
        "reject_request": build_action_call("submitted", 2),
        "return_request": build_action_call("submitted", 2),
        "process_request": build_action_call("approved", 3),
        "cancel_request": build_action_call("approved", 3),
        "bulk_approve_items": {
            "body": {"items": [{"kind": "request", "id": ids["submitted"], "version": 2}]}
        },
        "bulk_process_requests": {"body": {"items": [{"id": ids["approved"], "version": 3}]}},
        "adjust_vacation_balance": {"body": {"userId": ids["owner"], "days": 1, "reason": "Bonus"}},
        "grant_next_year": {"body": {"year": 2028}},
        "list_absences": {"query": {"startDate": "2027-02-01", "endDate": "2027-03-31"}},
    }


def build_timesheet_calls(ids):
    submitted = {"timesheet_id": ids["submitted_week"]}
    decision_call = {"path": submitted, "body": {"version": 2, "comment": "As discussed"}}
    return {
        "save_timesheet": {"body": {"weekStart": "2027-01-03", "entries": [build_entry()]}},
        "get_timesheet_week": {"path": {"date": "2026-12-27"}, "query": {"userId": ids["owner"]}},
        "get_timesheet": {"path": submitted},
        "submit_timesheet": {"path": {"timesheet_id": ids["draft_week"]}, "body": FIRST_VERSION},
        "approve_timesheet": decision_call,
        "return_timesheet": decision_call,
    }


def build_document_calls(ids):
    dependent = {"dependent_id": ids["dependent"]}
    fields = {"fullName": "Ali Khan", "relation": "child", "birthDate": "2021-05-04"}
    return {
        "upload_document": {"file": ("scan.pdf", PDF_CONTENT), "body": {"docType": "passport"}},
        "get_document": {"path": {"document_id": ids["passport"]}},
        "download_document": {"path": {"document_id": ids["passport"]}},
        "delete_document": {"path": {"document_id": ids["visa"]}},
        "create_dependent": {"body": fields},
        "get_dependent": {"path": dependent},
        "update_dependent": {"path": dependent, "body": FIRST_VERSION | fields},
        "delete_dependent": {"path": dependent, "query": FIRST_VERSION},
    }


def build_user_calls(ids):
    owner = {"user_id": ids["owner"]}
    fields = {
        "email": "faisal@example.com",
        "fullName": "Faisal Noor",
        "role": "employee",
        "employeeNumber": "01188",
        "yearlyEntitlement": 30,
        "requiresOneTimeCode": False,
    }
    period = {"startDate": "2027-08-01", "endDate": "2027-08-02"}
    return {
        "import_users": {
            "file": ("users.csv", build_csv(build_line())),
            "body": {},
            "query": {"dryRun": False},
        },
        "create_password_sheet": {"body": {"userIds": [ids["invited_user"]]}},
        "invite_user": {"body": fields | {"approverId": ids["approver"]}},
        "get_user": {"path": owner},
        "get_user_open_items": {"path": owner},
        "update_user": {"path": owner, "body": FIRST_VERSION | fields},
        "deactivate_user": {"path": owner, "body": FIRST_VERSION},
        "reactivate_user": {"path": {"user_id": ids["disabled_admin"]}, "body": FIRST_VERSION},
        "reset_user_password": {"path": owner, "body": FIRST_VERSION},
        "list_delegations": {"query": {"userId": ids["approver"]}},
        "list_delegate_candidates": {"query": {"userId": ids["approver"]}},
        "create_delegation": {
            "body": period | {"approverId": ids["approver"], "delegateId": ids["other_approver"]}
        },
        "delete_delegation": {"path": {"delegation_id": ids["delegation"]}, "query": FIRST_VERSION},
    }


def build_contractor_calls(ids):
    candidate = {"candidate_id": ids["candidate"]}
    candidate_fields = {"fullName": "Joel Santos", "stage": "screening"}
    holiday = {"holiday_id": ids["holiday"]}
    holiday_fields = {"date": "2027-02-09", "name": "Site closure"}
    site = {"site_id": ids["site"]}
    site_fields = {"code": "RIY-03", "name": "Riyadh depot"}
    payroll_call = {"query": {"month": "2026-12"}}
    statement_call = {"query": {"month": "2026-12", "siteCode": "JUB-02"}}
    return {
        "create_candidate": {"body": candidate_fields},
        "get_candidate": {"path": candidate},
        "update_candidate": {"path": candidate, "body": FIRST_VERSION | candidate_fields},
        "delete_candidate": {"path": candidate, "query": FIRST_VERSION},
        "delete_candidate_document": {"path": candidate | {"document_id": ids["cv"]}},
        "update_contractor": {"body": DEFAULT_SETTINGS},
        "create_holiday": {"body": holiday_fields},
        "import_holidays": {"body": {"countryCode": "SA", "year": 2027}},
        "update_holiday": {"path": holiday, "body": FIRST_VERSION | holiday_fields},
        "delete_holiday": {"path": holiday, "query": FIRST_VERSION},
        "create_site": {"body": site_fields},
        "update_site": {"path": site, "body": FIRST_VERSION | site_fields},
        "delete_site": {"path": site, "query": FIRST_VERSION},
        "get_payroll_summary": payroll_call,
        "download_payroll_report": payroll_call,
        "get_client_statement_summary": statement_call,
        "download_client_statement": statement_call,
    }


def build_sample_calls(ids, credentials):
    return {
        **{name: {"query": {"userId": ids["owner"]}} for name in OPERATIONS_ON_OWNER},
        **build_auth_calls(credentials),
        **build_request_calls(ids),
        **build_timesheet_calls(ids),
        **build_document_calls(ids),
        **build_user_calls(ids),
        **build_contractor_calls(ids),
    }
