import pytest
from sqlalchemy import text

# More than psycopg's own threshold of 5.
EXECUTION_COUNT = 7
COUNT_PREPARED = text("SELECT count(*) FROM pg_prepared_statements WHERE statement = 'SELECT 42'")


@pytest.mark.parametrize(("options", "expected_count"), [({}, 0), ({"prepare": True}, 1)])
def test_repeated_statement_is_prepared_only_on_request(engine, options, expected_count):
    with engine.connect() as connection:
        for _ in range(EXECUTION_COUNT):
            connection.execute(text("SELECT 42").execution_options(**options))

        assert connection.scalar(COUNT_PREPARED) == expected_count
