"""SMTP endpoints on loopback for the tests that use the real SmtpMailer."""

import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from tests.waiting import wait_until

LOOPBACK_HOST = "127.0.0.1"


class SmtpListener:
    def __init__(self):
        self.port = None
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    async def wait_for_message(self, recipient, subject_part):
        async def find_messages():
            return [
                message
                for message in self.messages
                if message["To"] == recipient and subject_part in message["Subject"]
            ]

        return (await wait_until(find_messages))[-1]


@asynccontextmanager
async def start_smtp_listener(**smtp_options):
    """Accept mail, without TLS, on a port that the operating system assigns."""
    listener = SmtpListener()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(listener, hostname="localhost", **smtp_options), LOOPBACK_HOST, 0
    )
    async with server:
        _, listener.port = server.sockets[0].getsockname()
        yield listener


@contextmanager
def reserve_closed_port():
    """Bind a port without listening on it, so that every connection is refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        _, port = bound_socket.getsockname()
        yield port
