import logging
import re
import traceback
from typing import Any

QUERY_STRING_PATTERN = re.compile(r"\?\S*")


class RedactingFormatter(logging.Formatter):
    """Omits query strings and exception messages, which can quote coordinates and tokens."""

    def format(self, record: logging.LogRecord) -> str:
        message = QUERY_STRING_PATTERN.sub("", record.getMessage())
        line = f"{self.formatTime(record)} {record.levelname} {record.name} {message}"
        if not record.exc_info or record.exc_info[1] is None:
            return line
        error = record.exc_info[1]
        frames = "".join(traceback.format_tb(error.__traceback__))
        return f"{line}\n{frames}{type(error).__name__}"


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "app.logs.RedactingFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "INFO"},
    "loggers": {"arq": {"level": "WARNING"}},
}
