from app.errors import ApiError


class NotJoinedError(ApiError):
    status_code = 409
    error_code = "not_joined"
    message = "This socket has not joined the topic."


class UnknownEventError(ApiError):
    status_code = 422
    error_code = "unknown_event"
    message = "The channel does not accept this event."
