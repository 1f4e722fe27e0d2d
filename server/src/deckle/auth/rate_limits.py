import math
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckle.auth.errors import RateLimitedError
from deckle.auth.hashing import compute_hmac
from deckle.auth.models import IpRequestCounter
from deckle.settings import Settings

IP_WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def reject_until(allowed_at: datetime) -> None:
    """Raise `RateLimitedError` if `allowed_at` is in the future."""
    remaining_seconds = (allowed_at - datetime.now(UTC)).total_seconds()
    if remaining_seconds > 0:
        raise RateLimitedError(retry_after_seconds=math.ceil(remaining_seconds))


def get_client_network(host: str) -> str:
    """Return the unit that the IP limit counts: an IPv4 address, or the /64 that one IPv6 subscriber controls."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


async def count_ip_request(database: AsyncSession, settings: Settings, host: str) -> None:
    """Count one sign-in request from `host`, and raise `RateLimitedError` past the hourly limit."""
    now = datetime.now(UTC)
    is_window_open = IpRequestCounter.window_ends_at > now
    statement = (
        insert(IpRequestCounter)
        .values(
            network_hash=compute_hmac(settings.jwt_secret, "ip", get_client_network(host)),
            request_count=1,
            window_ends_at=now + IP_WINDOW,
        )
        .on_conflict_do_update(
            index_elements=[IpRequestCounter.network_hash],
            set_={
                "request_count": case((is_window_open, IpRequestCounter.request_count + 1), else_=1),
                "window_ends_at": case((is_window_open, IpRequestCounter.window_ends_at), else_=now + IP_WINDOW),
            },
        )
        .returning(IpRequestCounter)
    )
    counter = (await database.scalars(statement)).one()
    await database.commit()
    if counter.request_count > settings.ip_hourly_request_limit:
        reject_until(counter.window_ends_at)


async def delete_expired_ip_counters(database: AsyncSession) -> None:
    await database.execute(delete(IpRequestCounter).where(IpRequestCounter.window_ends_at < datetime.now(UTC)))
