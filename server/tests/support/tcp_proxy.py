import socket
import threading
from contextlib import suppress


class TcpProxy:
    """Forwards a loopback port to a server, and can simulate that server's outage."""

    def __init__(self, host, port):
        self._target = (host, port)
        self._is_down = False
        self._sockets = set()
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def interrupt(self):
        self._is_down = True
        for connection in list(self._sockets):
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def restore(self):
        self._is_down = False

    def close(self):
        self.interrupt()
        with suppress(OSError):
            self._listener.shutdown(socket.SHUT_RDWR)
        self._listener.close()

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                downstream, _ = self._listener.accept()
                if self._is_down:
                    downstream.close()
                    continue
                upstream = socket.create_connection(self._target)
                for pair in ((downstream, upstream), (upstream, downstream)):
                    pair[0].setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
                    self._sockets.add(pair[0])
                    threading.Thread(target=self._forward_bytes, args=pair, daemon=True).start()

    def _forward_bytes(self, source, destination):
        with source, suppress(OSError):
            while chunk := source.recv(65_536):
                destination.sendall(chunk)
        with suppress(OSError):
            destination.shutdown(socket.SHUT_RDWR)
        self._sockets.discard(source)
