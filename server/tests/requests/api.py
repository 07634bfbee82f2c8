"""Request calls that tests share. Each returns the HTTP response."""

from uuid import uuid4


async def create_draft(client, request_type, payload, document_ids=()):
    body = {
        "id": str(uuid4()),
        "type": request_type,
        "payload": payload,
        "documentIds": list(document_ids),
    }
    return await client.post("/requests", json=body)


async def post_action(client, previous_response, action, **fields):
    """Take `action` on the request, at the version that `previous_response` returned."""
    service_request = previous_response.raise_for_status().json()
    return await client.post(
        f"/requests/{service_request['id']}/{action}",
        json={"version": service_request["version"], **fields},
    )


async def submit_request(client, request_type, payload, document_ids=()):
    draft_response = await create_draft(client, request_type, payload, document_ids)
    return await post_action(client, draft_response, "submit")


async def submit_vacation(client, start_date="2027-02-07", end_date="2027-02-11", **fields):
    """Submit a vacation, of five working days by default."""
    payload = {"startDate": start_date, "endDate": end_date, **fields}
    return await submit_request(client, "vacation", payload)


async def submit_overtime(client, date="2027-01-06", hours=3):
    payload = {"date": date, "hours": hours, "siteCode": "JUB-02", "reason": "Concrete pour"}
    return await submit_request(client, "overtime", payload)


async def submit_travel(client, **fields):
    payload = {
        "origin": "Jubail",
        "destination": "Yanbu",
        "departDate": "2027-01-18",
        "returnDate": "2027-01-20",
        **fields,
    }
    return await submit_request(client, "travel", payload)


async def submit_mobilization(client, effective_date="2027-01-10", site_code="JUB-02"):
    payload = {"effectiveDate": effective_date, "siteCode": site_code}
    return await submit_request(client, "mobilization", payload)


async def submit_demobilization(client, effective_date="2027-01-31", site_code="JUB-02"):
    payload = {"effectiveDate": effective_date, "siteCode": site_code}
    return await submit_request(client, "demobilization", payload)


async def submit_insurance(client, dependent_ids=()):
    payload = {"action": "enroll", "dependentIds": list(map(str, dependent_ids))}
    return await submit_request(client, "insurance", payload)


async def get_request(client, previous_response):
    return await client.get(f"/requests/{previous_response.raise_for_status().json()['id']}")


async def update_request(client, previous_response, payload, document_ids=()):
    service_request = previous_response.raise_for_status().json()
    body = {
        "version": service_request["version"],
        "payload": payload,
        "documentIds": list(document_ids),
    }
    return await client.put(f"/requests/{service_request['id']}", json=body)


async def delete_request(client, previous_response):
    service_request = previous_response.raise_for_status().json()
    return await client.delete(
        f"/requests/{service_request['id']}", params={"version": service_request["version"]}
    )
