from sqlmodel import Field, SQLModel


class ServiceHost(SQLModel, table=True):
    """The current or a previous host of SHORT_BASE_URL. Each serves the default domain."""

    __tablename__ = "service_hosts"

    hostname: str = Field(primary_key=True)
