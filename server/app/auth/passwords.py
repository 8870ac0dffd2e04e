import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.hash import bcrypt_sha256

from app.config import Settings

# One thread a process, so that a burst of sign-ins cannot take every core from the channel.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="bcrypt")


async def hash_password(settings: Settings, password: str) -> str:
    # bcrypt alone ignores everything after 72 bytes; bcrypt_sha256 digests the password first.
    hasher = bcrypt_sha256.using(rounds=settings.bcrypt_rounds)  # type: ignore[no-untyped-call]
    return await asyncio.wrap_future(HASHING_EXECUTOR.submit(hasher.hash, password))


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a verification, so that timing does not reveal an unknown address.
        await hash_password(settings, password)
        return False
    return await asyncio.wrap_future(
        HASHING_EXECUTOR.submit(bcrypt_sha256.verify, password, password_hash)
    )
