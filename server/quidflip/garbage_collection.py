import gc

ALLOCATIONS_PER_COLLECTION = 50_000


def tune_garbage_collector() -> None:
    """Collect less often than the default, which keeps rescanning the cache of parsed titles."""
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
