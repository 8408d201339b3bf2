from datetime import timedelta

import pytest
from sqlmodel import select

from atajo.features.auth.jobs import delete_expired_secrets
from atajo.models.auth import UsedNonce, VerificationCode
from tests.accounts import sign_in_with_platform, sign_up


@pytest.mark.parametrize(("minute_count", "expected_count"), [(14, 1), (16, 0)])
def test_job_deletes_only_expired_codes(
    client, context, session, clock, minute_count, expected_count
):
    sign_up(client)
    clock.shift(timedelta(minutes=minute_count))

    delete_expired_secrets(context)

    assert len(session.exec(select(VerificationCode)).all()) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (8, 0)])
def test_job_deletes_only_old_nonces(client, context, session, clock, day_count, expected_count):
    sign_in_with_platform(client, nonce="nonce-1")
    clock.shift(timedelta(days=day_count))

    delete_expired_secrets(context)

    assert len(session.exec(select(UsedNonce)).all()) == expected_count
