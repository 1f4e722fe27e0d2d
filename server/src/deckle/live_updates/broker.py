import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from deckle.auth.tokens import Principal
from deckle.database import CONNECT_TIMEOUT_SECONDS, open_connection
from deckle.errors import DatabaseUnavailableError
from deckle.live_updates.events import CHANNEL, AccountEvent
from deckle.live_updates.subscription import Subscription

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2
KEEPALIVE_INTERVAL_SECONDS = 30


class EventBroker:
    """Holds the process's LISTEN connection and dispatches each event to its account's subscriptions."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions_by_account: dict[UUID, set[Subscription]] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def open_subscription(self, principal: Principal) -> AsyncIterator[Subscription]:
        """Subscribe to the events of the account, or raise `DatabaseUnavailableError` if they cannot be received."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._is_listening.wait(), CONNECT_TIMEOUT_SECONDS)
        if not self._is_listening.is_set():
            raise DatabaseUnavailableError

        subscription = Subscription(principal)
        subscriptions = self._subscriptions_by_account.setdefault(principal.account_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_account[principal.account_id]

    async def run_listener(self) -> None:
        """Listen until cancelled, reconnecting after any failure."""
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            self._abort_subscriptions()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(self._database_url)
        is_terminated = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _connection: is_terminated.set())
            await connection.add_listener(CHANNEL, self._dispatch_notification)
            self._is_listening.set()
            while not is_terminated.is_set():
                try:
                    async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                        await is_terminated.wait()
                except TimeoutError:
                    # An idle connection does not detect a peer that vanished without closing the socket.
                    await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            self._is_listening.clear()
            connection.terminate()

    def _dispatch_notification(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        event = AccountEvent.model_validate_json(str(payload))
        for subscription in self._subscriptions_by_account.get(event.account_id, ()):
            subscription.handle_event(event)

    def _abort_subscriptions(self) -> None:
        # Events are lost while disconnected. A client that reconnects is verified again and pulls.
        for subscriptions in self._subscriptions_by_account.values():
            for subscription in subscriptions:
                subscription.abort(DatabaseUnavailableError())


@asynccontextmanager
async def open_event_broker(database_url: str) -> AsyncIterator[EventBroker]:
    broker = EventBroker(database_url)
    listener_task = asyncio.create_task(broker.run_listener())
    try:
        yield broker
    finally:
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
