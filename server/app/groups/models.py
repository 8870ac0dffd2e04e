from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Column, Field, SQLModel

from app.clock import get_now


class Group(SQLModel, table=True):
    __tablename__ = "groups"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    join_code: str = Field(unique=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime = Field(default_factory=get_now)


class Membership(SQLModel, table=True):
    __tablename__ = "memberships"

    group_id: UUID = Field(foreign_key="groups.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    hidden: bool
    joined_at: datetime = Field(default_factory=get_now)

    stand: dict[str, Any] | None = Field(default=None, sa_column=Column(JSONB(none_as_null=True)))
    checked_out_at: datetime | None = None
    return_deadline: datetime | None = Field(default=None, index=True)
    overdue: bool = False
    # A copy of the last shared position, kept only while return_deadline is set.
    saved_position: dict[str, Any] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
