import time

POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_result, timeout_seconds=20):
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No truthy result within {timeout_seconds} seconds."
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
