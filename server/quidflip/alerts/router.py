from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from quidflip.alerts.rendering import render_template
from quidflip.alerts.unsubscribe import UNSUBSCRIBE_PATH, disable_alerts, parse_unsubscribe_token
from quidflip.dependencies import AppSettings, DatabaseSession

# Declaring the pages here, and not as a response_class, keeps the shared error responses as JSON.
_HTML_CONTENT = {"content": {"text/html": {"schema": {"type": "string"}}}}

router = APIRouter(tags=["alerts"], responses={200: _HTML_CONTENT, 404: _HTML_CONTENT})


@router.get(UNSUBSCRIBE_PATH)
async def get_unsubscribe_page(settings: AppSettings, token: str = "") -> HTMLResponse:
    """Ask for confirmation. Mail scanners follow links, so a GET changes nothing."""
    if parse_unsubscribe_token(settings, token) is None:
        return _render_error_page()
    return HTMLResponse(render_template("unsubscribe_form.html"))


@router.post(UNSUBSCRIBE_PATH)
def unsubscribe_from_alerts(
    session: DatabaseSession, settings: AppSettings, token: str = ""
) -> HTMLResponse:
    """Turn off every alert, for the confirmation form and for one-click unsubscribe (RFC 8058)."""
    user_id = parse_unsubscribe_token(settings, token)
    if user_id is None:
        return _render_error_page()
    disable_alerts(session, user_id)
    return HTMLResponse(render_template("unsubscribe_success.html"))


def _render_error_page() -> HTMLResponse:
    return HTMLResponse(render_template("unsubscribe_error.html"), HTTPStatus.NOT_FOUND)
