import asyncio

from alembic import command

from crewdesk.migrations.runner import build_alembic_config


async def test_migrations_match_the_models(settings, tmp_path):
    config = build_alembic_config(settings.database_url)
    output_path = tmp_path / "alembic-check.txt"

    with output_path.open("w") as config.stdout:
        await asyncio.to_thread(command.check, config)

    assert output_path.read_text() == "No new upgrade operations detected.\n"
