from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel

router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health", operation_id="getHealth")
async def get_health() -> Health:
    """Report that the process accepts requests."""
    return Health(status="ok")
