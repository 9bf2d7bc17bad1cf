"""Bounded JSON requests to a feed. Every failure is a SourceError that holds no request data."""

import json
import time
from collections.abc import Iterator, Mapping
from decimal import Decimal
from email.utils import parsedate_to_datetime

import httpx
from pydantic import BaseModel, Field, ValidationError

from quidflip.marketplace.sources import SourceError

PAGE_SIZE = 100
MAX_RESPONSE_BYTES = 10_000_000

QueryParameters = Mapping[str, str | float | None]


class FeedStatusError(SourceError):
    def __init__(self, response: httpx.Response) -> None:
        super().__init__(
            f"feed responded with status {response.status_code}",
            retry_after_seconds=_parse_retry_after(response.headers.get("Retry-After", "")),
        )
        self.status_code = response.status_code


class FeedPage(BaseModel):
    items: list[object]
    next_cursor: str | int | None = Field(default=None, alias="nextCursor")


class FeedClient:
    """One connection pool for the life of the process, shared by its threads."""

    def __init__(self, base_url: str, token: str | None, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._client = httpx.Client(
            base_url=base_url, headers={"Accept": "application/json"}, timeout=timeout_seconds
        )
        if token:
            self._client.headers["Authorization"] = f"Bearer {token}"

    def fetch_pages(
        self, path: str, parameters: QueryParameters, max_page_count: int
    ) -> Iterator[list[object]]:
        """Yield the items of each page, up to max_page_count pages."""
        cursor = None
        used_cursors: set[str | int] = set()
        previous_items: list[object] = []
        for page_number in range(1, max_page_count + 1):
            page = self._fetch_page(path, {**parameters, "limit": PAGE_SIZE, "cursor": cursor})
            if page.items and page.items == previous_items:
                raise SourceError(f"feed page {page_number} repeats the previous page")
            yield page.items
            if not page.next_cursor:
                return
            if page.next_cursor in used_cursors:
                raise SourceError(f"feed page {page_number} repeats an earlier nextCursor")
            cursor, previous_items = page.next_cursor, page.items
            used_cursors.add(cursor)

    def fetch_json(self, path: str, parameters: QueryParameters) -> object:
        """Return the parsed body, with fractions as Decimal. Parameters of None are left out."""
        query = {name: value for name, value in parameters.items() if value is not None}
        deadline = time.monotonic() + self._timeout_seconds
        try:
            with self._client.stream("GET", path, params=query) as response:
                if not response.is_success:
                    raise FeedStatusError(response)
                body = self._read_body(response, deadline)
        except httpx.RequestError as error:
            raise SourceError(f"feed request failed with {type(error).__name__}") from error
        try:
            return json.loads(body, parse_float=Decimal)
        except ValueError as error:
            raise SourceError("feed response is not valid JSON") from error

    def _fetch_page(self, path: str, parameters: QueryParameters) -> FeedPage:
        try:
            return FeedPage.model_validate(self.fetch_json(path, parameters))
        except ValidationError as error:
            raise SourceError("feed page must be an object with items and nextCursor") from error

    def _read_body(self, response: httpx.Response, deadline: float) -> bytearray:
        # httpx's timeout restarts with every chunk, so it does not bound a slowly sent body.
        body = bytearray()
        for chunk in response.iter_bytes():
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise SourceError(f"feed response is larger than {MAX_RESPONSE_BYTES} bytes")
            if time.monotonic() > deadline:
                raise SourceError(f"feed response took longer than {self._timeout_seconds} seconds")
        return body


def _parse_retry_after(header: str) -> float | None:
    """Return the seconds in a Retry-After header, which holds either a count or an HTTP date."""
    if header.isdecimal():
        return float(header)
    try:
        return max(parsedate_to_datetime(header).timestamp() - time.time(), 0)
    except ValueError:
        return None
