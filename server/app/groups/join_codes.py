import re
import secrets

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.groups.models import Group

JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
JOIN_CODE_LENGTH = 6


async def find_group_by_code(session: AsyncSession, join_code: str) -> Group | None:
    normalized_code = re.sub(r"[^A-Z0-9]", "", join_code.upper())
    return (await session.exec(select(Group).where(Group.join_code == normalized_code))).first()


async def generate_join_code(session: AsyncSession) -> str:
    while True:
        join_code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if await find_group_by_code(session, join_code) is None:
            return join_code
