from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlmodel import select

from quidflip.clock import get_current_time
from quidflip.flips.models import Swipe
from tests.factories.accounts import create_subscriber, create_user
from tests.factories.deck import create_deck_cards
from tests.faults.swipe_queue import NO_RESPONSE, SwipeQueue
from tests.support.user_client import UserClient

pytestmark = pytest.mark.faults


@pytest.fixture
def queues(client, session):
    """Four subscribers, and two free users whose last swipe is refused if any counts twice."""
    now = get_current_time()
    cards = create_deck_cards(session, [{}] * 60, now)
    return [
        SwipeQueue(UserClient(client, session, create(session, now=now), now), cards[:card_count])
        for create, card_count in [(create_subscriber, 60)] * 4 + [(create_user, 10)] * 2
    ]


@contextmanager
def run_queues(queues):
    """Enter the block while every queue is sending, and leave it when all have finished."""
    with ThreadPoolExecutor(len(queues)) as executor:
        futures = [executor.submit(queue.send_operations) for queue in queues]
        assert all(queue.has_started.wait(timeout=30) for queue in queues)
        yield
        for future in futures:
            future.result()


def collect_failures(queues):
    return {failure for queue in queues for failure in queue.failures}


def assert_applied_once_in_order(session, queues):
    for queue in queues:
        stored_ids = session.exec(
            select(Swipe.id).where(Swipe.user_id == queue.user.user_id).order_by(Swipe.swiped_at)
        )
        assert list(map(str, stored_ids)) == [swipe["id"] for swipe in queue.expected_swipes]
        assert [flip["id"] for flip in reversed(queue.user.list_saved_flips())] == [
            swipe["id"] for swipe in queue.expected_swipes if swipe["direction"] == "right"
        ]


@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
def test_swipes_survive_a_database_restart(session, cluster, queues, shutdown_mode):
    with run_queues(queues):
        cluster.stop_server(shutdown_mode)
        cluster.start_server()

    assert collect_failures(queues) == {(503, "database_unavailable")}
    assert_applied_once_in_order(session, queues)


def test_swipes_survive_a_killed_api_process(session, api_process, queues):
    with run_queues(queues):
        api_process.kill_process()
        api_process.start_process()

    assert collect_failures(queues) == {NO_RESPONSE}
    assert_applied_once_in_order(session, queues)


def test_swipes_survive_responses_dropped_after_the_commit(session, queues):
    for queue in queues:
        queue.send_operations(dropped_response_count=1)

    assert collect_failures(queues) == set()
    assert_applied_once_in_order(session, queues)
