from quidflip.searches import service
from quidflip.searches.schemas import SearchRequest
from tests.fakes.clock import START_TIME


def build_search_body(**fields):
    """Build a request for a search that the reference card matches."""
    return {"query": "iphone", "radiusMiles": 10, "minProfitGBP": 30, "sort": "profit"} | fields


def create_search(session, user, now=START_TIME, **fields):
    request = SearchRequest.model_validate(build_search_body(**fields))
    search = service.create_search(session, user.id, request, now)
    session.commit()
    return search
