from typing import Annotated

import typer

from atajo.core.schemas import MAX_BIGINT

RowIdArgument = Annotated[int, typer.Argument(min=1, max=MAX_BIGINT)]
UserArgument = Annotated[str, typer.Argument(help="An e-mail address, a username or a user ID.")]
