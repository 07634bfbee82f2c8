"""Renders plain-text mail from the language files in languages/."""

import tomllib
from functools import cache, partial
from pathlib import Path

from babel.dates import format_date
from jinja2 import DictLoader, Environment, StrictUndefined

from crewdesk.core.mail import Mail
from crewdesk.users.models import User

LANGUAGE_DIRECTORY = Path(__file__).parent / "languages"
SUPPORTED_LANGUAGES = sorted(path.stem for path in LANGUAGE_DIRECTORY.glob("*.toml"))


@cache
def load_template_environment(language: str) -> Environment:
    language_file = tomllib.loads((LANGUAGE_DIRECTORY / f"{language}.toml").read_text("utf-8"))
    sources = {
        f"{template_name}.{part_name}": source
        for template_name, parts in language_file["templates"].items()
        for part_name, source in parts.items()
    }
    environment = Environment(
        loader=DictLoader(sources), undefined=StrictUndefined, trim_blocks=True
    )
    environment.globals["terms"] = language_file["terms"]
    environment.filters["date"] = partial(format_date, format="d MMMM y", locale=language)
    return environment


def render_mail(recipient: User, template_name: str, **values: object) -> Mail:
    """Render a template in the language of `recipient`, whose name it receives as `name`."""
    environment = load_template_environment(recipient.language)
    context = {"name": recipient.full_name, **values}
    return Mail(
        recipient=recipient.email,
        subject=environment.get_template(f"{template_name}.subject").render(context),
        body=environment.get_template(f"{template_name}.body").render(context),
    )
