from datetime import UTC, datetime, timedelta

MAX_EVENT_AGE = timedelta(days=30)


def get_now() -> datetime:
    return datetime.now(UTC)


def compute_event_time(
    now: datetime, age_ms: float | None, phone_time: datetime | None = None
) -> datetime:
    """Date an event on the server's clock.

    `age_ms` is independent of the phone's clock, so it takes precedence over `phone_time`.
    Implausible values are clamped, not refused: a wrong clock must not block an SOS.
    """
    if age_ms is None:
        age_ms = (now - phone_time).total_seconds() * 1000 if phone_time else 0
    return now - timedelta(milliseconds=min(max(age_ms, 0), MAX_EVENT_AGE.total_seconds() * 1000))
