import logging

import pytest
from sqlalchemy.exc import IntegrityError

from quidflip.accounts.models import User
from quidflip.logs import RedactingFormatter
from tests.factories.accounts import create_user
from tests.fakes.clock import START_TIME
from tests.support.sign_in import EMAIL


def format_error(error):
    record = logging.makeLogRecord({"exc_info": (type(error), error, error.__traceback__)})
    return RedactingFormatter().format(record)


def test_database_error_is_logged_without_the_rows_values(session):
    create_user(session, email=EMAIL)
    session.add(User(email=EMAIL, created_at=START_TIME))
    with pytest.raises(IntegrityError, match=EMAIL) as error_info:
        session.commit()

    log_text = format_error(error_info.value)

    assert "psycopg.errors.UniqueViolation" in log_text
    assert "session.commit()" in log_text
    assert EMAIL not in log_text


def test_exception_group_is_logged_with_its_members_types():
    log_text = format_error(ExceptionGroup("tasks failed", [KeyError(EMAIL)]))

    assert "KeyError" in log_text
    assert EMAIL not in log_text


def test_exceptions_that_cause_each_other_are_logged_once():
    error = KeyError(EMAIL)
    error.__cause__ = ExceptionGroup("tasks failed", [error])

    assert format_error(error).count("builtins.KeyError") == 1
