import tomllib

import pytest

from crewdesk.mail.templates import LANGUAGE_DIRECTORY, SUPPORTED_LANGUAGES


def load_key_paths(language):
    sections = tomllib.loads((LANGUAGE_DIRECTORY / f"{language}.toml").read_text("utf-8"))
    return {
        (section_name, table_name, key)
        for section_name, tables in sections.items()
        for table_name, table in tables.items()
        for key in table
    }


@pytest.mark.parametrize("language", sorted(set(SUPPORTED_LANGUAGES) - {"en"}))
def test_language_file_has_same_keys_as_english(language):
    assert load_key_paths(language) == load_key_paths("en")
