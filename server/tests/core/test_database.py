import pytest
from sqlalchemy import make_url, text

from crewdesk.core.database import create_database_engine, force_custom_plans


async def get_server_setting(database_url, setting_name, **url_options):
    url = make_url(database_url).update_query_dict(url_options)
    engine = create_database_engine(url.render_as_string(hide_password=False))
    try:
        async with engine.connect() as connection:
            return await connection.scalar(text(f"SHOW {setting_name}"))
    finally:
        await engine.dispose()


async def test_database_url_accepts_libpq_options(settings):
    application_name = await get_server_setting(
        settings.database_url, "application_name", sslmode="prefer", application_name="crewdesk"
    )

    assert application_name == "crewdesk"


async def test_sslmode_reaches_the_driver(settings):
    with pytest.raises(Exception, match="`sslmode` parameter must be one of"):
        await get_server_setting(settings.database_url, "ssl", sslmode="unknown")


async def test_connections_disable_jit_compilation(settings):
    assert await get_server_setting(settings.database_url, "jit") == "off"


async def test_custom_plans_end_with_the_transaction(resources):
    async with resources.session_factory() as session:
        await force_custom_plans(session)

        await session.commit()

        assert await session.scalar(text("SHOW plan_cache_mode")) == "auto"
