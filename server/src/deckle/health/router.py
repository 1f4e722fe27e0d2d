from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from deckle.dependencies import DatabaseDep
from deckle.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", operation_id="getHealth")
async def get_health(database: DatabaseDep) -> Health:
    """Report that the process accepts requests and reaches its database."""
    await database.execute(select(1))
    return Health(status="ok")
