from typing import Annotated

from fastapi import Depends

from quidflip.accounts.models import User
from quidflip.auth.dependencies import CurrentUser
from quidflip.dependencies import RequestTime
from quidflip.entitlements.service import require_subscription


async def get_current_subscriber(user: CurrentUser, now: RequestTime) -> User:
    require_subscription(user.entitlement, now)
    return user


CurrentSubscriber = Annotated[User, Depends(get_current_subscriber)]
