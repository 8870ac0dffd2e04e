from datetime import datetime

from app.clock import get_now
from app.mail.smtp import EmailContent
from app.roll_call.schemas import ReturnOverdueEvent
from app.sos.schemas import Alert

FOOTER = """\
Open Ridgetine to see the map. Ridgetine does not contact emergency services.
If someone may be in danger, call 911.
"""


def format_time(time: datetime) -> str:
    hours, minutes = divmod(int((get_now() - time).total_seconds()) // 60, 60)
    age = f"{hours} h {minutes} min" if hours else f"{minutes} min"
    return f"{time:%b %d, %H:%M} UTC ({age} before this email)"


def format_position(lat: float, lon: float, accuracy_m: float | None, fix_at: datetime) -> str:
    accuracy = "" if accuracy_m is None else f" (within {accuracy_m:.0f} m)"
    return f"Last position: {lat:.5f}, {lon:.5f}{accuracy}\nTaken: {format_time(fix_at)}"


def compose_sos_email(group_name: str, alert: Alert) -> EmailContent:
    if alert.lat is None or alert.lon is None or alert.fix_at is None:
        position = "Their phone had no GPS position."
    else:
        position = format_position(alert.lat, alert.lon, alert.accuracy_m, alert.fix_at)
    return EmailContent(
        f"SOS from {alert.display_name}",
        f"{alert.display_name} sent an SOS to {group_name}.\n"
        f"Sent: {format_time(alert.at)}\n\n{position}\n\n{FOOTER}",
    )


def compose_overdue_email(group_name: str, event: ReturnOverdueEvent) -> EmailContent:
    if last := event.position:
        position = format_position(last.lat, last.lon, last.accuracy_m, last.at)
    else:
        position = "They have not shared a position."
    return EmailContent(
        f"{event.display_name} is overdue",
        f"{event.display_name} of {group_name} has not checked out.\n"
        f"Due back: {format_time(event.return_deadline)}\n\n{position}\n\n{FOOTER}",
    )
