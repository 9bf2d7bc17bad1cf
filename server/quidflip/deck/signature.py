"""A Bloom filter of title tokens, which lets a search skip most titles inside a sort index.

Signatures are stored in deck_entry, so a change here needs a migration that recomputes them.
"""

from collections.abc import Iterable
from hashlib import blake2b

SIGNATURE_BIT_COUNT = 128
BITS_PER_TOKEN = 7


def calculate_token_signature(tokens: Iterable[str]) -> str:
    """Return a bit string that includes the bits of every subset of tokens."""
    signature = 0
    for token in tokens:
        for byte in blake2b(token.encode(), digest_size=BITS_PER_TOKEN).digest():
            signature |= 1 << (byte % SIGNATURE_BIT_COUNT)
    return f"{signature:0{SIGNATURE_BIT_COUNT}b}"
