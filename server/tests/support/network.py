import socket

LOOPBACK_HOST = "127.0.0.1"


def find_free_port(port: int = 0) -> int:
    """Return `port`, or any free port if it is 0. Raises `OSError` if another process is listening on it."""
    with socket.create_server((LOOPBACK_HOST, port)) as listener:
        return int(listener.getsockname()[1])
