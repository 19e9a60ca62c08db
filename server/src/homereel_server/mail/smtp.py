import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from homereel_server.errors import DomainError
from homereel_server.settings import Settings

SMTP_TIMEOUT_SEC = 8

logger = logging.getLogger(__name__)


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host or "", settings.smtp_port
    if settings.smtp_security == "tls":
        tls_context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SEC, context=tls_context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SEC)


def send_mail(settings: Settings, subject: str, body: str) -> None:
    """Sends a plain-text message to `settings.owner_email`, or raises `mailFailed`."""
    message = EmailMessage()
    message["From"] = settings.mail_from or settings.owner_email
    message["To"] = settings.owner_email
    message["Subject"] = subject
    message["Date"] = formatdate(localtime=True)
    message["Message-ID"] = make_msgid(domain="homereel.invalid")
    message.set_content(body, cte="quoted-printable")
    try:
        with connect_smtp(settings) as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)
    except OSError as error:
        logger.error(
            "SMTP delivery through %s:%d failed: %s", settings.smtp_host, settings.smtp_port, error
        )
        raise DomainError("mailFailed", "SMTP delivery failed; see the server's log") from error
