from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.clock import get_now


class PendingPublication(SQLModel, table=True):
    """Marks a committed change that has not been published to a Redis channel yet."""

    __tablename__ = "pending_publications"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    channel: str
    created_at: datetime = Field(default_factory=get_now)
