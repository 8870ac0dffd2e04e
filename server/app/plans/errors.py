from app.errors import ApiError


class PlanNotFoundError(ApiError):
    status_code = 404
    error_code = "plan_not_found"
    message = "The group has no plan with this id."


class TooManyPlansError(ApiError):
    status_code = 409
    error_code = "too_many_plans"
    message = "The group has the maximum of 50 plans."


class InvalidGpxError(ApiError):
    status_code = 422
    error_code = "invalid_gpx"
    message = "The file is not well-formed XML with a gpx root element and no entity declarations."
