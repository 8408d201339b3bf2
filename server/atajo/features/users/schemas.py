from atajo.core.i18n import Locale
from atajo.core.schemas import RequestModel
from atajo.features.auth.schemas import Code


class UserUpdate(RequestModel):
    locale: Locale


class UsernameUpdate(RequestModel):
    username: str


class PasswordUpdate(RequestModel):
    """`currentPassword` is required if the account has a password."""

    current_password: str = ""
    new_password: str


class EmailChangeRequest(RequestModel):
    """`currentPassword` is required if the account has a password."""

    current_password: str = ""
    email: str


class CodeConfirmation(RequestModel):
    code: Code
