from datetime import datetime
from uuid import UUID

from sqlmodel import Field, ForeignKeyConstraint, SQLModel


class SosAlert(SQLModel, table=True):
    __tablename__ = "sos_alerts"

    group_id: UUID = Field(foreign_key="groups.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    lat: float | None
    lon: float | None
    accuracy_m: float | None
    at: datetime
    fix_at: datetime | None
    resolved_at: datetime | None = Field(default=None, index=True)


class SosReceipt(SQLModel, table=True):
    __tablename__ = "sos_receipts"
    __table_args__ = (
        ForeignKeyConstraint(
            ["group_id", "alert_id"], ["sos_alerts.group_id", "sos_alerts.id"], ondelete="CASCADE"
        ),
    )

    group_id: UUID = Field(primary_key=True)
    alert_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    on_the_way: bool = False
