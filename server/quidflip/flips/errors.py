from http import HTTPStatus

from quidflip.errors import QuidflipError


class ListingUnavailableError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "listing_unavailable"

    def __init__(self, listing_id: str) -> None:
        super().__init__(f"listing {listing_id!r} was removed at its source")


class NoValuationError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "no_valuation"

    def __init__(self, listing_id: str) -> None:
        super().__init__(f"listing {listing_id!r} has no current valuation")


class NoUnlockCreditsError(QuidflipError):
    status_code = HTTPStatus.FORBIDDEN
    code = "no_unlock_credits"


class NoNextFlipError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "no_next_flip"


class InvalidOfferError(QuidflipError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_offer"


class InvalidCollectionTimeError(QuidflipError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_collection_time"


class IncompleteRecordError(QuidflipError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "incomplete_record"


class InvalidRecordDateError(QuidflipError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_record_date"
