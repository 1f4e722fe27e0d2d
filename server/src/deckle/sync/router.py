from typing import Annotated

from fastapi import APIRouter, Query, Response

from deckle.auth.dependencies import PrincipalDep
from deckle.auth.errors import UnauthorizedError
from deckle.dependencies import DatabaseDep
from deckle.errors import InvalidRequestError, PayloadTooLargeError, describe_errors
from deckle.sync import service
from deckle.sync.errors import UnknownCheckpointError
from deckle.sync.limits import MAX_PUSH_BYTES
from deckle.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    responses=describe_errors(UnauthorizedError, UnknownCheckpointError, InvalidRequestError),
)


@router.post(
    "/push", operation_id="pushRecords", max_body_size=MAX_PUSH_BYTES, responses=describe_errors(PayloadTooLargeError)
)
async def push_records(body: PushRequest, principal: PrincipalDep, database: DatabaseDep) -> PushResponse:
    """Store up to 500 records (5 MB) in one transaction. A rejected record does not affect the others."""
    return await service.push_records(database, principal, body)


@router.get("/pull", operation_id="pullRecords")
async def pull_records(
    query: Annotated[PullQuery, Query()], principal: PrincipalDep, database: DatabaseDep, response: Response
) -> PullResponse:
    """Return one page of the records stored after `since`, tombstones included, in sequence order."""
    # iOS may otherwise answer a repeated pull from its URL cache.
    response.headers["Cache-Control"] = "no-store"
    return await service.pull_records(database, principal.account_id, query)
