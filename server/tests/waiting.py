import asyncio

# Only a failing test waits this long, so the value allows for a heavily loaded machine.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.005


async def wait_until(check_condition):
    """Poll the coroutine function `check_condition`, and return its first true result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await check_condition():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
