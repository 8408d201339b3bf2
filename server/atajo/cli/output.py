import typer


def print_row(*fields: object) -> None:
    """Print tab-separated fields. Pass a user's message as its `repr`, which escapes controls."""
    typer.echo("\t".join("" if field is None else str(field) for field in fields))
