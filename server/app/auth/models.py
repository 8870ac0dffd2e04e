from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from app.clock import get_now


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    email_confirmed: bool = False
    password_hash: str | None
    display_name: str
    created_at: datetime = Field(default_factory=get_now)


class AuthSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime
    password_reset_until: datetime | None = None
    sharing_sequence: int = Field(default=0, sa_type=BigInteger)


class MagicLink(SQLModel, table=True):
    __tablename__ = "magic_links"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    token_hash: str = Field(unique=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime
