import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import NamedTuple

import aiosmtplib

from app.config import Settings

SMTP_TIMEOUT_S = 15
SMTP_ERRORS = (aiosmtplib.SMTPException, OSError)


class EmailContent(NamedTuple):
    subject: str
    body: str


async def send_email(settings: Settings, recipient: str, content: EmailContent) -> None:
    sender_domain = parseaddr(settings.mail_sender)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    # Without the space, the email package decodes "=?charset?...?=" in a user's name.
    message["Subject"] = content.subject.replace("=?", "= ?")
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message.set_content(content.body)
    password = settings.smtp_password
    async with asyncio.timeout(SMTP_TIMEOUT_S):
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            local_hostname=sender_domain,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )
