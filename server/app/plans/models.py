from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from app.clock import get_now


class SharedPlan(SQLModel, table=True):
    __tablename__ = "shared_plans"
    __table_args__ = (UniqueConstraint("group_id", "user_id", "name"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    group_id: UUID = Field(foreign_key="groups.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    version: int = 1
    size_bytes: int
    updated_at: datetime = Field(default_factory=get_now)
