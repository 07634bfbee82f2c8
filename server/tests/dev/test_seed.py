from sqlalchemy import select

from crewdesk.core.models import Base
from crewdesk.mail.models import OutboxMail
from dev.seed.main import seed_database


async def read_all_rows(resources):
    async with resources.engine.connect() as connection:
        return {
            table.name: (await connection.execute(select(table).order_by(*table.primary_key))).all()
            for table in Base.metadata.sorted_tables
        }


async def test_seed_creates_sample_data_once(settings, resources, create_client, capsys):
    await seed_database(settings)
    first_run_rows = await read_all_rows(resources)

    await seed_database(settings)

    assert await read_all_rows(resources) == first_run_rows
    assert capsys.readouterr().out == ""
    assert first_run_rows[OutboxMail.__tablename__] == []
    users = {user.email: user for user in first_run_rows["users"]}
    employee_client = await create_client(users["imran@example.com"])
    approver_client = await create_client(users["omar@example.com"])
    admin_client = await create_client(users["dana@example.com"])
    balance = (await employee_client.get("/vacation/balance")).json()
    assert (balance["available"], balance["taken"], balance["pending"]) == (19, 6, 5)
    assert (await approver_client.get("/approvals/counts")).json()["total"] == 12
    user_counts = (await admin_client.get("/users/counts")).json()
    assert user_counts == {"total": 25, "active": 23, "invited": 1, "disabled": 1}
