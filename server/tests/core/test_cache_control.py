async def test_json_response_is_not_stored(employee_client):
    response = await employee_client.get("/account")

    assert response.headers["Cache-Control"] == "no-store"
