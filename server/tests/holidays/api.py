"""Holiday calls that tests share. Each returns the HTTP response."""


async def create_holiday(client, date="2027-02-09", name="Site closure"):
    return await client.post("/holidays", json={"date": date, "name": name})


async def update_holiday(client, previous_response, **fields):
    holiday = previous_response.raise_for_status().json()
    return await client.put(f"/holidays/{holiday['id']}", json=holiday | fields)


async def delete_holiday(client, previous_response):
    holiday = previous_response.raise_for_status().json()
    return await client.delete(f"/holidays/{holiday['id']}", params={"version": holiday["version"]})


async def import_holidays(client, country_code="SA", year=2027):
    return await client.post("/holidays/import", json={"countryCode": country_code, "year": year})
