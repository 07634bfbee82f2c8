from pathlib import Path

from crewdesk.core.settings import Settings

DEV_PASSWORD = "crewdesk-demo"
# For tests; the production cost takes a quarter of a second for each hash.
MIN_BCRYPT_ROUNDS = 4


def build_dev_settings(database_url: str, storage_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key="development-key-that-signs-no-real-session",
        storage_directory=storage_directory,
        mail_from="Crewdesk <crewdesk@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=0,
        smtp_security="none",
    )
