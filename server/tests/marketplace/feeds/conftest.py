from tests.support.feed_fixtures import feed

__all__ = ["feed"]
