from sqlalchemy import URL, Engine, create_engine, make_url

DATABASE_TIMEOUT_SECONDS = 2


def build_sqlalchemy_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for a plain `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int) -> Engine:
    return create_engine(
        build_sqlalchemy_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters hold personal data, and SQLAlchemy would put them in exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": DATABASE_TIMEOUT_SECONDS},
    )
