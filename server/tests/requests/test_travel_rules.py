import pytest

from tests.requests.api import create_draft, submit_request, submit_travel


async def test_submit_reports_all_missing_fields(employee_client):
    response = await submit_request(employee_client, "travel", {"origin": "  "})

    assert response.status_code == 422
    assert response.json()["fields"] == {
        "origin": {"code": "required", "params": {}},
        "destination": {"code": "required", "params": {}},
        "departDate": {"code": "required", "params": {}},
        "returnDate": {"code": "required", "params": {}},
    }


@pytest.mark.parametrize("return_date", ["2027-01-18", "2028-01-18"])
async def test_submit_accepts_1_to_366_days(employee_client, return_date):
    response = await submit_travel(employee_client, departDate="2027-01-18", returnDate=return_date)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("return_date", "expected_code"),
    [("2027-01-17", "end_before_start"), ("2028-01-19", "date_range_too_long")],
)
async def test_submit_rejects_invalid_return_date(employee_client, return_date, expected_code):
    response = await submit_travel(employee_client, departDate="2027-01-18", returnDate=return_date)

    assert response.json()["fields"]["returnDate"]["code"] == expected_code


@pytest.mark.parametrize("advance_amount", [None, 0, 0.01, 1250.75, 999_999_999.99])
async def test_submit_keeps_valid_advance_exactly(employee_client, advance_amount):
    response = await submit_travel(employee_client, advanceAmount=advance_amount)

    assert response.json()["payload"]["advanceAmount"] == advance_amount


async def test_submit_rejects_negative_advance(employee_client):
    response = await submit_travel(employee_client, advanceAmount=-0.01)

    assert response.json()["fields"] == {
        "advanceAmount": {"code": "too_small", "params": {"min": 0}}
    }


@pytest.mark.parametrize("advance_amount", [10.005, 10.0005])
async def test_create_rejects_advance_with_more_than_two_decimals(employee_client, advance_amount):
    response = await create_draft(employee_client, "travel", {"advanceAmount": advance_amount})

    assert response.json()["fields"] == {
        "advanceAmount": {"code": "too_many_decimals", "params": {"max": 2}}
    }
