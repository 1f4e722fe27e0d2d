from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.account.models import Account
from deckle.auth.errors import UnauthorizedError
from deckle.auth.models import SignInChallenge
from deckle.auth.tokens import Principal
from deckle.covers.storage import CoverStorage
from deckle.live_updates.events import publish_event


async def get_or_create_account(database: AsyncSession, email: str) -> Account:
    statement = insert(Account).values(email=email)
    # DO NOTHING would return no row for an existing account.
    statement = statement.on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
    return (await database.scalars(statement.returning(Account))).one()


async def delete_account(database: AsyncSession, storage: CoverStorage, principal: Principal) -> None:
    account = await database.get(Account, principal.account_id)
    if account is None:
        raise UnauthorizedError

    # Same lock order as sign-in: the challenge, then the account.
    await database.execute(delete(SignInChallenge).where(SignInChallenge.email == account.email))
    await database.execute(delete(Account).where(Account.id == account.id))
    # Files go before the commit: after a failure the session still exists, so the client can retry.
    await storage.delete_account_files(principal.account_id)
    await publish_event(database, "account_deleted", principal)
    await database.commit()
