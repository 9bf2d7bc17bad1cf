"""Reads everything that the database holds and that a request gives back."""

from sqlalchemy import inspect, text


def dump_rows(engine):
    """Return every row of every table as the table's name and the row's text."""
    with engine.connect() as connection:
        return {
            (table_name, row_text)
            for table_name in inspect(connection).get_table_names()
            for row_text in connection.scalars(text(f'SELECT t::text FROM "{table_name}" AS t'))
        }


def find_rows(engine, *values):
    """Return the rows that hold one of values in any letter case."""
    return {
        row for row in dump_rows(engine) if any(value.lower() in row[1].lower() for value in values)
    }


def collect_output(response, messages):
    """Return the response's body with the decoded parts of each email."""
    parts = (part for message in messages for part in message.walk() if not part.is_multipart())
    return "\n".join([response.text, *(part.get_content() for part in parts)])
