from typing import Any


def get_billing_settings() -> dict[str, Any]:
    return {}
