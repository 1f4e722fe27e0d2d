from fastapi import APIRouter, Response, UploadFile

from deckle.auth.dependencies import PrincipalDep
from deckle.auth.errors import UnauthorizedError
from deckle.covers import service
from deckle.covers.dependencies import CoverStorageDep
from deckle.covers.errors import (
    CoverHashMismatchError,
    CoverNotFoundError,
    MediaUnavailableError,
    UnsupportedCoverTypeError,
)
from deckle.covers.schemas import BookId, CoverHash, CoverUploadResponse, OptionalCheckpoint, OptionalCoverHash
from deckle.dependencies import DatabaseDep
from deckle.errors import DatabaseUnavailableError, InvalidRequestError, PayloadTooLargeError, describe_errors
from deckle.sync.errors import UnknownCheckpointError

MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(
    prefix="/covers",
    tags=["covers"],
    responses=describe_errors(UnauthorizedError, InvalidRequestError, MediaUnavailableError, DatabaseUnavailableError),
)


@router.put(
    "/{bookId}",
    operation_id="uploadCover",
    max_body_size=service.MAX_COVER_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(
        CoverHashMismatchError, UnknownCheckpointError, PayloadTooLargeError, UnsupportedCoverTypeError
    ),
)
async def upload_cover(
    book_id: BookId,
    content_hash: CoverHash,
    file: UploadFile,
    principal: PrincipalDep,
    database: DatabaseDep,
    storage: CoverStorageDep,
    checkpoint: OptionalCheckpoint = None,
) -> CoverUploadResponse:
    """Store a JPEG of at most 2 MB, before or after its book is pushed. Covers with other hashes are kept."""
    return await service.store_cover(database, storage, principal, book_id, content_hash, await file.read(), checkpoint)


@router.get(
    "/{bookId}",
    operation_id="downloadCover",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(CoverNotFoundError),
    },
)
async def download_cover(
    book_id: BookId,
    principal: PrincipalDep,
    database: DatabaseDep,
    storage: CoverStorageDep,
    content_hash: OptionalCoverHash = None,
) -> Response:
    """Return the book's cover with `hash`, or its newest upload if `hash` is omitted."""
    content = await service.read_cover(database, storage, principal.account_id, book_id, content_hash)
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(content, media_type="image/jpeg", headers=headers)
