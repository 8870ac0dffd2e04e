from app.errors import ApiError


class InvalidTokenError(ApiError):
    status_code = 401
    error_code = "invalid_token"
    message = "The bearer token is missing, malformed, expired or revoked."

    def __init__(self) -> None:
        super().__init__()
        self.headers = {"WWW-Authenticate": "Bearer"}


class InvalidCredentialsError(ApiError):
    status_code = 401
    error_code = "invalid_credentials"
    message = "The email address or the password is wrong."


class InvalidMagicLinkError(ApiError):
    status_code = 401
    error_code = "invalid_magic_link"
    message = "The token or verificationCode is wrong, expired or already used."


class MagicLinkRequiredError(ApiError):
    status_code = 403
    error_code = "magic_link_required"
    message = "Setting a password requires a magic link sign-in within the last 15 minutes."


class EmailTakenError(ApiError):
    status_code = 409
    error_code = "email_taken"
    message = "An account with this email address exists."
