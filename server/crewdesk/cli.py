"""The operator commands of `python -m crewdesk`."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from functools import partial
from typing import Annotated, NoReturn

import typer
from alembic.util import CommandError
from asyncpg import PostgresError, UndefinedColumnError, UndefinedTableError
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.account import operator_workflow
from crewdesk.core.error_handlers import describe_error
from crewdesk.core.mail import MailDeliveryError, SmtpMailer
from crewdesk.core.resources import create_resources
from crewdesk.core.schemas import RequiredShortText
from crewdesk.core.settings import DatabaseSettings, Settings, load_settings
from crewdesk.migrations.runner import upgrade_database
from crewdesk.users.fields import EmailAddress
from crewdesk.users.invitation import render_temporary_password_mail
from crewdesk.users.models import User

OUTDATED_SCHEMA_SQLSTATES = {UndefinedTableError.sqlstate, UndefinedColumnError.sqlstate}

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(RequiredShortText)
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)

PasswordOperation = Callable[[AsyncSession], Awaitable[tuple[User, str]]]
"""Returns a user and the temporary password that it issued to them."""

app = typer.Typer(
    help="Operator commands. They read the server's settings from the environment.",
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database schema. Requires only DATABASE_URL."""
    settings = load_settings(DatabaseSettings)
    with report_errors():
        upgrade_database(settings.database_url)
    typer.echo("The database schema is up to date.")


@app.command()
def create_contractor(
    name: Annotated[str, typer.Option(help="The contractor's name.")],
    admin_email: Annotated[str, typer.Option(help="The administrator's e-mail address.")],
    admin_name: Annotated[str, typer.Option(help="The administrator's full name.")],
) -> None:
    """Create a contractor and its first administrator."""
    operation = partial(
        operator_workflow.create_contractor,
        name=parse_option("--name", name, NAME_ADAPTER),
        admin_email=parse_option("--admin-email", admin_email, EMAIL_ADAPTER),
        admin_name=parse_option("--admin-name", admin_name, NAME_ADAPTER),
    )
    with report_errors():
        asyncio.run(run_password_operation(load_settings(Settings), operation))


@app.command()
def reset_password(email: Annotated[str, typer.Option(help="The user's e-mail address.")]) -> None:
    """Sign a user out and issue a temporary password."""
    operation = partial(
        operator_workflow.reset_password_by_email,
        email=parse_option("--email", email, EMAIL_ADAPTER),
    )
    with report_errors():
        asyncio.run(run_password_operation(load_settings(Settings), operation))


async def run_password_operation(settings: Settings, operation: PasswordOperation) -> None:
    """Commit `operation`, then mail and print its temporary password."""
    resources = create_resources(settings, SmtpMailer(settings))
    try:
        async with resources.session_factory.begin() as session:
            user, temporary_password = await operation(session)
    finally:
        await resources.engine.dispose()

    mail = render_temporary_password_mail(user, temporary_password)
    try:
        await resources.mailer.send_mail(mail)
    except MailDeliveryError as error:
        typer.echo(f"Warning: no mail was sent, and sign-in codes need SMTP: {error}", err=True)
    typer.echo(f"Contractor: {user.contractor.name}")
    typer.echo(f"User: {user.email}")
    typer.echo(f"Temporary password: {temporary_password}")


def parse_option(option_name: str, value: str, adapter: TypeAdapter[str]) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        exit_with_error(f"{option_name}: {error.errors()[0]['msg']}")


@contextmanager
def report_errors() -> Iterator[None]:
    """Replace the traceback of a failure that the operator can fix with one line."""
    try:
        yield
    except (operator_workflow.OperatorError, CommandError) as error:
        exit_with_error(str(error))
    except (OSError, PostgresError, DBAPIError) as error:
        exit_with_error(describe_database_error(error))


def describe_database_error(error: Exception) -> str:
    cause = error.orig if isinstance(error, DBAPIError) else error
    if getattr(cause, "sqlstate", None) in OUTDATED_SCHEMA_SQLSTATES:
        return "the database schema is not up to date; run `python -m crewdesk migrate`"
    return f"the database at DATABASE_URL is not usable: {describe_error(error)}"


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)
