from tests.support.feed_fixtures import adapters, feed

__all__ = ["adapters", "feed"]
