import unicodedata
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from crewdesk.account.schemas import Account
from crewdesk.auth.codes import CODE_LENGTH
from crewdesk.core.schemas import ApiModel
from crewdesk.users.fields import EmailAddress

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 1000


def convert_to_ascii_digits(digits: str) -> str:
    return "".join(str(unicodedata.decimal(digit)) for digit in digits)


Token = Annotated[str, StringConstraints(max_length=MAX_TOKEN_LENGTH)]

EnteredPassword = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]

NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]

CodeDigits = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, pattern=rf"^[0-9\u0660-\u0669\u06f0-\u06f9]{{{CODE_LENGTH}}}$"
    ),
    AfterValidator(convert_to_ascii_digits),
]
"""Accepts ASCII, Arabic-Indic and Extended Arabic-Indic (Urdu, Persian) digits."""


class LoginBody(ApiModel):
    email: EmailAddress
    password: EnteredPassword


class ForgotPasswordBody(ApiModel):
    email: EmailAddress


class ChallengeBody(ApiModel):
    challenge_token: Token


class VerifyCodeBody(ChallengeBody):
    code: CodeDigits


class SetPasswordBody(ChallengeBody):
    password: NewPassword


class ChangePasswordBody(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword


class RefreshTokenBody(ApiModel):
    refresh_token: Token


class ChallengeStep(ApiModel):
    step: Literal["verify_code", "set_password"]
    challenge_token: str


class AuthenticatedStep(ApiModel):
    step: Literal["authenticated"]
    access_token: str
    refresh_token: str
    user: Account


SignInStep = Annotated[ChallengeStep | AuthenticatedStep, Field(discriminator="step")]
