from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from quidflip.dependencies import DatabaseSession
from quidflip.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    session.scalar(text("SELECT 1"))
    return HealthResponse()
