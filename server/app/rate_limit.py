import hashlib

from app.errors import RateLimitedError
from app.resources import Resources


def build_counter_key(resources: Resources, action: str, subject: object) -> str:
    return resources.build_key("rate", action, hashlib.sha256(str(subject).encode()).hexdigest())


async def enforce_rate_limit(
    resources: Resources, action: str, subject: object, limit: int, window_s: int | None = None
) -> None:
    """Count one `action` by `subject` in a fixed window that all workers share."""
    key = build_counter_key(resources, action, subject)
    pipeline = resources.redis.pipeline()
    pipeline.set(key, 0, ex=window_s or resources.settings.rate_limit_window_s, nx=True)
    pipeline.incr(key)
    pipeline.ttl(key)
    _, request_count, remaining_s = await pipeline.execute()
    if request_count > limit:
        raise RateLimitedError(max(remaining_s, 1))


async def reset_rate_limit(resources: Resources, action: str, subject: object) -> None:
    await resources.redis.delete(build_counter_key(resources, action, subject))
