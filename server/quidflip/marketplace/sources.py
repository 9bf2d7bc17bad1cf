from typing import Protocol


class ListingSource(Protocol): ...


class SoldSource(Protocol): ...
