"""Builds the settings and context of a command from environment variables."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from atajo.adapters.container import create_adapters
from atajo.context import AppContext, create_context
from atajo.core.errors import AppError
from atajo.core.migrations import require_current_schema
from atajo.core.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [
            f"  {'_'.join(map(str, failure['loc'])).upper()}: {failure['msg']}"
            for failure in error.errors()
        ]
        exit_with_error("\n".join(["Invalid environment variables:", *lines]))


@contextmanager
def open_context() -> Iterator[AppContext]:
    """Yield the production context. An expected failure ends the command with its message."""
    settings = load_settings()
    try:
        context = create_context(settings, create_adapters(settings))
        try:
            yield context
        finally:
            context.engine.dispose()
    except AppError as error:
        exit_with_error(error.message)
    except OperationalError as error:
        exit_with_error(f"The database at DATABASE_URL is unavailable: {error.orig}")


@contextmanager
def open_migrated_context() -> Iterator[AppContext]:
    """Like `open_context`, but a pending migration ends the command."""
    with open_context() as context:
        require_current_schema(context.engine)
        yield context


@contextmanager
def open_session() -> Iterator[Session]:
    with open_migrated_context() as context, context.open_session() as session:
        yield session
