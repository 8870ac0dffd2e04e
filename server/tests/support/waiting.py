import time

TIMEOUT_S = 20


def wait_until(get_result, timeout_s=TIMEOUT_S):
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_s
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No truthy result within {timeout_s} s"
        time.sleep(0.01)
    return result
