"""What a member does to get into an account, and the mail that they receive."""

import re
from functools import cache

from sqlmodel import col, select

from atajo.features.auth.passwords import hash_password
from atajo.models.mail import OutgoingMail

EMAIL = "ana@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def sign_up(client, email=EMAIL, password=PASSWORD, **fields):
    return client.post("/api/auth/signup", json={"email": email, "password": password, **fields})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/api/auth/login", json={"email": email, "password": password})


def sign_in_with_platform(client, provider="apple", subject="subject-1", email=EMAIL, **fields):
    body = {"provider": provider, "idToken": f"fake:{subject}:{email}", **fields}
    return client.post("/api/auth/platform", json=body)


def get_bearer_headers(auth_response):
    return {"Authorization": f"Bearer {auth_response.json()['token']}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def list_queued_mail(session, recipient):
    statement = select(OutgoingMail).where(OutgoingMail.recipient == recipient)
    return session.exec(statement.order_by(col(OutgoingMail.id))).all()


def read_mailed_code(session, recipient):
    return re.match(r"\d{6}", list_queued_mail(session, recipient)[-1].text_body).group()


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
