from typing import Annotated

from fastapi import Depends

from deckle.covers.storage import CoverStorage
from deckle.dependencies import SettingsDep


async def get_cover_storage(settings: SettingsDep) -> CoverStorage:
    return CoverStorage(settings.media_directory)


CoverStorageDep = Annotated[CoverStorage, Depends(get_cover_storage)]
