from app.errors import ApiError


class AlertNotFoundError(ApiError):
    status_code = 404
    error_code = "alert_not_found"
    message = "The group has no alert with this id."


class AlertIdTakenError(ApiError):
    status_code = 409
    error_code = "alert_id_taken"
    message = "Another member's alert has this id."
