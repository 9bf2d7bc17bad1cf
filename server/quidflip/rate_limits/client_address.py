from ipaddress import AddressValueError, IPv6Address, IPv6Network

from fastapi import Request

# A subscriber line gets a whole /64 and can use any address in it.
IPV6_PREFIX_LENGTH = 64


def get_client_address(request: Request) -> str:
    """Return the IPv4 address or IPv6 network that request counts against."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))
