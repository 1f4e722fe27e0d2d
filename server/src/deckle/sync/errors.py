from deckle.errors import ApiError


class UnknownCheckpointError(ApiError):
    status_code = 409
    code = "unknown_checkpoint"
    default_message = (
        "The checkpoint is unknown, as after a restore from a backup. "
        "Discard the cursor and the checkpoint, then upload every record and cover."
    )
