import gc

# A much higher value lets the statements of finished batches accumulate in memory.
ALLOCATIONS_PER_COLLECTION = 10_000


def tune_garbage_collector() -> None:
    """Stop the collector from repeatedly scanning imported modules and cached titles."""
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
