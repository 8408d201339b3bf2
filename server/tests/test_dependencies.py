import pytest
from sqlalchemy import func, select

from atajo.dependencies import SessionDep
from atajo.models.user import User


@pytest.fixture
def app(app):
    @app.api_route("/api/uncommitted-user", methods=["GET", "POST"])
    def add_user_without_commit(session: SessionDep, should_write: bool = False) -> None:
        session.connection().execute(select(1))
        if should_write:
            session.add(User())
            session.flush()

    return app


def test_uncommitted_write_is_rolled_back_on_a_connection_that_served_a_get(client, session):
    client.get("/api/uncommitted-user").raise_for_status()

    client.post("/api/uncommitted-user", params={"should_write": True}).raise_for_status()

    assert session.scalar(select(func.count()).select_from(User)) == 0
