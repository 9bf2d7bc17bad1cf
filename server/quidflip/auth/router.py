from http import HTTPStatus

from anyio import from_thread
from fastapi import APIRouter, Depends

from quidflip.accounts.schemas import build_account_response
from quidflip.accounts.service import get_or_create_user
from quidflip.auth.codes import issue_code, redeem_code
from quidflip.auth.dependencies import SessionToken, get_current_user, limit_sign_in_requests
from quidflip.auth.emails import build_code_email
from quidflip.auth.schemas import SendCodeRequest, SignInResponse, VerifyCodeRequest
from quidflip.auth.sessions import create_session_token, revoke_session_token
from quidflip.dependencies import (
    MAIL_CONCURRENCY_LIMIT,
    AppAdapters,
    AppSettings,
    DatabaseSession,
    RequestTime,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[MAIL_CONCURRENCY_LIMIT, Depends(limit_sign_in_requests)],
)
def send_code(
    body: SendCodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    adapters: AppAdapters,
    now: RequestTime,
) -> None:
    """Email a six-digit code.

    Errors: `resend_cooldown` (429, the last code still works), `too_many_codes` (429),
    `too_many_failures` (429), `email_refused` (422), `mail_unavailable` (503).
    """
    code = issue_code(session, settings, body.email, now)
    # A failed send rolls back, so the previous code stays live and no cooldown starts.
    from_thread.run(adapters.mailer.send_message, build_code_email(body.email, code))


@router.post("/verify", dependencies=[Depends(limit_sign_in_requests)])
def verify_code(
    body: VerifyCodeRequest, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> SignInResponse:
    """Exchange a code for a session token. The first sign-in creates the account.

    Errors: `invalid_code`, `code_expired` and `too_many_attempts` (400), `too_many_failures` (429).
    """
    redeem_code(session, settings, body.email, body.code, now)
    user = get_or_create_user(session, body.email, now)
    token = create_session_token(session, user.id, now)
    return SignInResponse(token=token, account=build_account_response(user, now))


@router.post(
    "/sign-out", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(get_current_user)]
)
def sign_out(token: SessionToken, session: DatabaseSession) -> None:
    revoke_session_token(session, token)
