import asyncio

from typer.testing import CliRunner

from crewdesk import cli


async def run_command(*arguments):
    # A command starts its own event loop.
    return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, catch_exceptions=False)
