import pytest
from sqlalchemy import func, select

from atajo.dependencies import SessionDep
from atajo.models.user import User


@pytest.fixture
def app(app):
    @app.post("/api/uncommitted-user")
    def add_user_without_commit(session: SessionDep) -> None:
        session.add(User())
        session.flush()

    return app


def test_uncommitted_write_is_rolled_back_on_a_connection_that_served_a_get(client, session):
    client.get("/api/explore").raise_for_status()

    client.post("/api/uncommitted-user").raise_for_status()

    assert session.scalar(select(func.count()).select_from(User)) == 0
