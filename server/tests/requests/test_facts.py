from datetime import date

import pytest

from tests.requests.api import (
    create_draft,
    submit_demobilization,
    submit_mobilization,
    submit_overtime,
    submit_travel,
    submit_vacation,
)
from tests.requests.records import build_assignment, build_document


@pytest.fixture
async def teammate_client(factory, contractor, approver, create_client):
    teammate = await factory.create_user(
        contractor, approver_id=approver.id, full_name="Suresh Nair"
    )
    return await create_client(teammate)


async def get_facts(client, previous_response):
    request_id = previous_response.raise_for_status().json()["id"]
    return (await client.get(f"/requests/{request_id}/facts")).json()


async def test_draft_has_only_current_site(factory, employee, employee_client):
    await factory.insert_record(build_assignment(employee, "JUB-02"))
    draft = await create_draft(employee_client, "vacation", {})

    facts = await get_facts(employee_client, draft)

    assert facts == {
        "currentSiteCode": "JUB-02",
        "vacation": None,
        "overtime": None,
        "blockingRequest": None,
        "expiredDocuments": [],
    }


async def test_facts_outside_scope_are_not_found(employee_client, teammate_client):
    submitted = await submit_vacation(employee_client)

    facts = await get_facts(teammate_client, submitted)

    assert facts["code"] == "not_found"


@pytest.mark.parametrize(
    ("leave_type", "status", "expected_available", "expected_days_left"),
    [
        ("annual", "submitted", 25, 25),
        ("annual", "approved", 25, 25),
        ("annual", "returned", 30, None),
        ("annual", "cancelled", 30, None),
        ("sick", "submitted", 30, None),
    ],
)
async def test_vacation_shows_balance_of_owner(
    employee_client,
    approver_client,
    advance_request,
    leave_type,
    status,
    expected_available,
    expected_days_left,
):
    submitted = await submit_vacation(employee_client, leaveType=leave_type)
    await advance_request(submitted, status)

    facts = (await get_facts(approver_client, submitted))["vacation"]

    assert facts["balance"]["available"] == expected_available
    assert facts["daysLeftAfter"] == expected_days_left


@pytest.mark.parametrize(
    ("start_date", "expected_names"), [("2027-02-11", ["Suresh Nair"]), ("2027-02-12", [])]
)
async def test_vacation_lists_overlapping_absences_of_teammates(
    employee_client, teammate_client, approver_client, start_date, expected_names
):
    await submit_vacation(teammate_client, start_date, "2027-02-18")
    submitted = await submit_vacation(employee_client, "2027-02-07", "2027-02-11")

    facts = (await get_facts(approver_client, submitted))["vacation"]

    assert [absence["owner"]["fullName"] for absence in facts["teammateAbsences"]] == expected_names


async def test_teammate_with_two_absences_counts_once(
    employee_client, teammate_client, approver_client
):
    await submit_vacation(teammate_client, "2027-02-07", "2027-02-07")
    await submit_vacation(teammate_client, "2027-02-09", "2027-02-09")
    submitted = await submit_vacation(employee_client, "2027-02-07", "2027-02-11")

    facts = (await get_facts(approver_client, submitted))["vacation"]

    assert (len(facts["teammateAbsences"]), facts["absentTeammateCount"]) == (2, 1)


async def test_employee_sees_no_absence_of_teammate(employee_client, teammate_client):
    await submit_vacation(teammate_client)
    submitted = await submit_vacation(employee_client)

    facts = (await get_facts(employee_client, submitted))["vacation"]

    assert (facts["teammateAbsences"], facts["absentTeammateCount"]) == ([], 0)


async def test_user_of_other_team_is_no_teammate(employee_client, approver_client, admin_client):
    (await submit_vacation(approver_client)).raise_for_status()
    submitted = await submit_vacation(employee_client)

    facts = (await get_facts(admin_client, submitted))["vacation"]

    assert facts["teammateAbsences"] == []


async def test_overtime_week_includes_the_request(employee_client, approver_client):
    await submit_overtime(employee_client, "2027-01-04", hours=10)
    submitted = await submit_overtime(employee_client, "2027-01-06", hours=2.5)

    facts = await get_facts(approver_client, submitted)

    assert facts["overtime"] == {
        "weekStart": "2027-01-03",
        "cap": 20,
        "used": 12.5,
        "available": 7.5,
    }


async def test_mobilization_names_open_demobilization(
    employee_client, approver_client, advance_request
):
    processed = await advance_request(await submit_mobilization(employee_client), "processed")
    await submit_demobilization(employee_client)

    facts = await get_facts(approver_client, processed)

    assert facts["blockingRequest"]["number"] == 1002


@pytest.mark.parametrize(
    ("doc_type", "expiry_date", "expected_types"),
    [
        ("passport", date(2027, 1, 19), ["passport"]),
        ("passport", date(2027, 1, 20), []),
        ("visa", date(2027, 1, 19), ["visa"]),
        ("id", date(2027, 1, 19), ["id"]),
        ("certificate", date(2027, 1, 19), []),
    ],
)
async def test_travel_lists_documents_that_expire_before_return(
    factory, employee, employee_client, approver_client, doc_type, expiry_date, expected_types
):
    await factory.insert_record(
        build_document(employee, doc_type=doc_type, expiry_date=expiry_date)
    )
    submitted = await submit_travel(employee_client, returnDate="2027-01-20")

    facts = await get_facts(approver_client, submitted)

    assert [document["docType"] for document in facts["expiredDocuments"]] == expected_types


@pytest.mark.parametrize(
    ("submit", "expected_count"), [(submit_mobilization, 1), (submit_demobilization, 0)]
)
async def test_expired_visa_concerns_mobilization_only(
    factory, employee, employee_client, approver_client, submit, expected_count
):
    await factory.insert_record(
        build_document(employee, doc_type="visa", expiry_date=date(2027, 1, 31))
    )
    submitted = await submit(employee_client, "2027-02-01")

    facts = await get_facts(approver_client, submitted)

    assert len(facts["expiredDocuments"]) == expected_count
