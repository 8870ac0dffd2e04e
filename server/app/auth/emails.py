import logging
from uuid import UUID

from app.auth.errors import InvalidTokenError
from app.auth.magic_links import create_magic_link
from app.errors import OUTAGE_ERRORS
from app.mail.smtp import SMTP_ERRORS, EmailContent, send_email
from app.resources import Resources

logger = logging.getLogger(__name__)

SIGN_IN_SUBJECT = "Your Ridgetine sign-in code"
CONFIRMATION_SUBJECT = "Confirm your email for Ridgetine"

BODY = """\
Type this code into Ridgetine:

{code}

Or open this link on your phone:

ridgetine://sign-in?token={token}

Either one works once, within 15 minutes. It also confirms your address,
so that SOS and overdue alerts from your buddies can reach you by email.

Never give the code to anyone. If you didn't ask for it, ignore this email.
"""


async def send_magic_link(resources: Resources, user_id: UUID, email: str, subject: str) -> None:
    """Runs after the response, where an exception would close the client's connection."""
    try:
        token, code = await create_magic_link(resources, user_id)
        content = EmailContent(subject, BODY.format(code=code, token=token))
        await send_email(resources.settings, email, content)
    except (*SMTP_ERRORS, *OUTAGE_ERRORS, InvalidTokenError) as error:
        logger.warning("Magic link for user %s was not sent: %s", user_id, type(error).__name__)
