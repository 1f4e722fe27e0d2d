from fastapi import APIRouter, status

from deckle.account import service
from deckle.auth.dependencies import PrincipalDep
from deckle.auth.errors import UnauthorizedError
from deckle.covers.dependencies import CoverStorageDep
from deckle.covers.errors import MediaUnavailableError
from deckle.dependencies import DatabaseDep
from deckle.errors import DatabaseUnavailableError, describe_errors

router = APIRouter(tags=["account"])


@router.delete(
    "/account",
    operation_id="deleteAccount",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(UnauthorizedError, MediaUnavailableError, DatabaseUnavailableError),
)
async def delete_account(principal: PrincipalDep, database: DatabaseDep, storage: CoverStorageDep) -> None:
    """Delete the account with its records, covers and sessions."""
    await service.delete_account(database, storage, principal)
