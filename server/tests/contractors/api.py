DEFAULT_SETTINGS = {
    "name": "Harbor Line",
    "weekStartDay": 0,
    "weekendDays": [5, 6],
    "maxOvertimeHoursPerWeek": 20,
    "timeZone": "Asia/Riyadh",
    "currency": "SAR",
    "version": 1,
}


async def update_settings(client, **fields):
    return await client.put("/contractor", json=DEFAULT_SETTINGS | fields)
