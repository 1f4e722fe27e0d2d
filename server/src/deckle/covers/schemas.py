from typing import Annotated

from fastapi import Path, Query

from deckle.schemas import ApiModel
from deckle.sync.schemas import CheckpointId

SHA256_PATTERN = r"^[0-9a-f]{64}$"
HASH_DESCRIPTION = "The book's `coverHash`: the SHA-256 of the JPEG bytes, in lowercase hexadecimal."

# Both values become part of a file name, so their patterns admit no separator or dot.
BookId = Annotated[str, Path(alias="bookId", pattern=r"^[A-Za-z0-9_-]{1,128}$")]
CoverHash = Annotated[str, Query(alias="hash", pattern=SHA256_PATTERN, description=HASH_DESCRIPTION)]
OptionalCoverHash = Annotated[str | None, Query(alias="hash", pattern=SHA256_PATTERN, description=HASH_DESCRIPTION)]
OptionalCheckpoint = Annotated[
    CheckpointId | None, Query(description="The checkpoint of the client's latest response.")
]


class CoverUploadResponse(ApiModel):
    checkpoint: str
