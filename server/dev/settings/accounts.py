from typing import Any


def get_account_settings() -> dict[str, Any]:
    return {"support_email": "support@atajo.example"}
