import hashlib

from app.errors import RateLimitedError
from app.resources import Resources


async def enforce_rate_limit(resources: Resources, action: str, subject: str, limit: int) -> None:
    """Count one `action` by `subject` in a fixed window that all workers share."""
    key = resources.build_key("rate", action, hashlib.sha256(subject.encode()).hexdigest())
    pipeline = resources.redis.pipeline()
    pipeline.set(key, 0, ex=resources.settings.rate_limit_window_s, nx=True)
    pipeline.incr(key)
    pipeline.ttl(key)
    _, request_count, remaining_s = await pipeline.execute()
    if request_count > limit:
        raise RateLimitedError(max(remaining_s, 1))
