import asyncio

from deckle.auth.errors import UnauthorizedError
from deckle.auth.tokens import Principal
from deckle.errors import ApiError
from deckle.live_updates.events import AccountEvent


class Subscription:
    """One WebSocket's view of its account's events. Changes coalesce, so a slow client queues nothing."""

    def __init__(self, principal: Principal) -> None:
        self._session_id = principal.session_id
        self._is_signaled = asyncio.Event()
        self._has_pending_change = False
        self._error: ApiError | None = None

    def handle_event(self, event: AccountEvent) -> None:
        is_own_event = event.source_session_id == self._session_id
        if event.kind == "account_deleted" or (event.kind == "session_revoked" and is_own_event):
            self.abort(UnauthorizedError())
        elif event.kind == "library_changed" and not is_own_event and self._error is None:
            self._has_pending_change = True
            self._is_signaled.set()

    def abort(self, error: ApiError) -> None:
        self._error = error
        self._is_signaled.set()

    async def wait_for_change(self) -> None:
        """Return when another session has changed the library, or raise the error that aborted the subscription."""
        while not self._has_pending_change:
            if self._error is not None:
                raise self._error
            self._is_signaled.clear()
            await self._is_signaled.wait()
        self._has_pending_change = False
