"""Signal handling of the long-running commands."""

import signal
import sys


def exit_on_termination_signals() -> None:
    """Turn the first SIGINT or SIGTERM into a normal exit, so that `finally` blocks complete."""
    signal_numbers = (signal.SIGINT, signal.SIGTERM)

    def handle_signal(*_arguments: object) -> None:
        for signal_number in signal_numbers:
            signal.signal(signal_number, signal.SIG_IGN)
        sys.exit()

    for signal_number in signal_numbers:
        signal.signal(signal_number, handle_signal)
