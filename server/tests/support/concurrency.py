import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*functions):
    """Start all `functions` at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(condition, timeout=20):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within timeout={timeout} seconds")
        time.sleep(0.01)
    return result
