from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, ForeignKeyConstraint, SQLModel


class AlertEmail(SQLModel, table=True):
    """An email to send about `sender_id`: an SOS if `alert_id` is set, otherwise overdue.

    It holds no text. The worker composes it from the state at the time of sending.
    """

    __tablename__ = "alert_emails"
    __table_args__ = (
        ForeignKeyConstraint(
            ["group_id", "recipient_id"],
            ["memberships.group_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    group_id: UUID
    recipient_id: UUID
    sender_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    alert_id: UUID | None
    due_at: datetime = Field(index=True)
    attempt_count: int = 0
