"""The columns of each file, and the conversion of a row to a record."""

from datetime import date

from quidflip.geography.errors import LocationError
from quidflip.geography.postcodes import geocode_postcode_or_district
from quidflip.marketplace.importing.csv_reader import ColumnSpec
from quidflip.marketplace.records import (
    InvalidRecordError,
    ListingRecord,
    SaleRecord,
    parse_record,
)
from quidflip.schemas import get_json_field_name

_REQUIRED_LISTING_NAMES = ("id", "sourceUrl", "title", "askingGBP", "postedAt")

LISTING_COLUMNS = ColumnSpec(
    names=(*map(get_json_field_name, ListingRecord.model_fields), "postcode"),
    required_name_sets=(
        (*_REQUIRED_LISTING_NAMES, "lat", "lng"),
        (*_REQUIRED_LISTING_NAMES, "postcode"),
    ),
)
SALE_COLUMNS = ColumnSpec(
    names=tuple(map(get_json_field_name, SaleRecord.model_fields)),
    required_name_sets=(("title", "priceGBP", "soldAt"),),
)


def parse_listing_row(values: dict[str, str]) -> ListingRecord:
    has_coordinates = values.get("lat", "").strip() and values.get("lng", "").strip()
    postcode = values.get("postcode", "").strip()
    if has_coordinates or not postcode:
        return parse_record(ListingRecord, values)
    try:
        position = geocode_postcode_or_district(postcode)
    except LocationError as error:
        raise InvalidRecordError(str(error)) from error
    return parse_record(ListingRecord, values | {"lat": position.lat, "lng": position.lng})


def parse_sale_row(values: dict[str, str], today: date) -> SaleRecord:
    record = parse_record(SaleRecord, values)
    if record.sold_at > today:
        raise InvalidRecordError(f"soldAt must not be in the future, got {values['soldAt']!r}")
    return record
