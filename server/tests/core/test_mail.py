import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from crewdesk.auth.passwords import hash_secret
from crewdesk.core.mail import Mail, MailDeliveryError, SmtpMailer
from crewdesk.main import create_app
from tests.auth.api import EMAIL, PASSWORD, extract_code, log_in, verify_code
from tests.clients import create_app_client
from tests.smtp import reserve_closed_port, start_smtp_listener

MAIL = Mail(recipient="imran@example.com", subject="رمز تسجيل الدخول", body="مرحبًا عمران، JUB-02")
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem"
    " -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
)


def create_mailer(settings, **overrides):
    return SmtpMailer(settings.model_copy(update=overrides))


def check_smtp_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"crewdesk", b"smtp password"), handled=False)


@pytest.fixture
async def listener():
    async with start_smtp_listener(
        authenticator=check_smtp_credentials, auth_require_tls=False
    ) as listener:
        yield listener


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for the loopback address, with key.pem beside it."""
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
async def starttls_listener(certificate_path):
    """Accepts mail only after STARTTLS and a login."""
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    async with start_smtp_listener(
        tls_context=tls_context,
        require_starttls=True,
        authenticator=check_smtp_credentials,
        auth_required=True,
    ) as listener:
        yield listener


@pytest.fixture
def starttls_mailer(settings, starttls_listener):
    return create_mailer(
        settings,
        smtp_port=starttls_listener.port,
        smtp_security="starttls",
        smtp_username="crewdesk",
        smtp_password=SecretStr("smtp password"),
    )


@pytest.fixture
def smtp_settings(settings, listener):
    return settings.model_copy(update={"smtp_port": listener.port})


@pytest.fixture
async def client(smtp_settings):
    """A client of an application that has the production mailer."""
    app = create_app(smtp_settings)
    yield create_app_client(app)
    await app.state.resources.engine.dispose()


@pytest.mark.parametrize("language", ["en", "ar"])
async def test_code_sent_through_smtp_completes_sign_in(
    client, listener, factory, contractor, language
):
    await factory.create_user(
        contractor,
        email=EMAIL,
        password_hash=await hash_secret(PASSWORD),
        requires_one_time_code=True,
        language=language,
    )
    challenge = await log_in(client)
    code = extract_code(listener.messages[0].get_content())

    response = await verify_code(client, challenge, code)

    assert response.json()["step"] == "authenticated"


async def test_message_names_sender_and_recipient(smtp_settings, listener):
    await create_mailer(smtp_settings).send_mail(MAIL)

    [message] = listener.messages
    assert message["From"] == "Crewdesk <crewdesk@example.com>"
    assert message["To"] == "imran@example.com"


async def test_arabic_text_is_delivered_unchanged(smtp_settings, listener):
    await create_mailer(smtp_settings).send_mail(MAIL)

    [message] = listener.messages
    assert message["Subject"] == "رمز تسجيل الدخول"
    assert message.get_content() == "مرحبًا عمران، JUB-02\r\n"


async def test_starttls_with_login_delivers_mail(
    starttls_mailer, starttls_listener, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    await starttls_mailer.send_mail(MAIL)

    assert [message["To"] for message in starttls_listener.messages] == ["imran@example.com"]


async def test_starttls_refuses_an_untrusted_certificate(starttls_mailer, starttls_listener):
    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        await starttls_mailer.send_mail(MAIL)

    assert starttls_listener.messages == []


async def test_starttls_refuses_a_server_without_tls(smtp_settings, listener):
    mailer = create_mailer(smtp_settings, smtp_security="starttls")

    with pytest.raises(MailDeliveryError, match="STARTTLS extension not supported"):
        await mailer.send_mail(MAIL)

    assert listener.messages == []


async def test_wrong_credentials_raise_a_delivery_error(smtp_settings):
    mailer = create_mailer(
        smtp_settings, smtp_username="crewdesk", smtp_password=SecretStr("incorrect")
    )

    with pytest.raises(MailDeliveryError, match="credentials invalid"):
        await mailer.send_mail(MAIL)


async def test_refused_connection_raises_a_delivery_error(settings):
    with reserve_closed_port() as port, pytest.raises(MailDeliveryError):
        await create_mailer(settings, smtp_port=port).send_mail(MAIL)
