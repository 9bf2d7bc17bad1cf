"""Databases for development, tests and benchmarks, on the server that DATABASE_URL names."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///quidflip_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def build_database_url(database_name: str) -> str:
    url = make_url(get_dev_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def create_database(database_name: str) -> str:
    """Create database_name unless it exists, and return its URL."""
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))
    return build_database_url(database_name)


def drop_database(database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))
