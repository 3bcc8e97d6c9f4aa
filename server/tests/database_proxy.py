import asyncio
from contextlib import closing, suppress
from threading import Thread

from dev.environment import LOOPBACK_HOST, find_free_port


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(65_536):
            writer.write(data)


class DatabaseProxy:
    """A loopback proxy to the test database, which a test can stop and start again."""

    def __init__(self, database_host, database_port):
        self.database_address = (database_host, database_port)
        self.port = find_free_port()
        self.writers_by_task = {}
        self.loop = asyncio.new_event_loop()
        self.thread = Thread(target=self.loop.run_forever)

    def __enter__(self):
        self.thread.start()
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()
        self.loop.call_soon_threadsafe(self.loop.stop)
        self.thread.join()
        self.loop.close()

    def start(self):
        self.server = self.run_coroutine(
            asyncio.start_server(self.forward_connection, LOOPBACK_HOST, self.port)
        )

    def stop(self):
        self.run_coroutine(self.close_connections())

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def forward_connection(self, client_reader, client_writer):
        self.writers_by_task[asyncio.current_task()] = client_writer
        host, port = self.database_address
        reader, writer = await (
            asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
            if host.startswith("/")
            else asyncio.open_connection(host, port)
        )
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))

    async def close_connections(self):
        self.server.close()
        for writer in self.writers_by_task.values():
            writer.close()
        await asyncio.gather(*self.writers_by_task)
