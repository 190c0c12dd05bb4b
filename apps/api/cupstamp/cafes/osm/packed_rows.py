import pickle
from collections.abc import Callable, Iterator, MutableMapping
from typing import TypeVar

RowT = TypeVar("RowT", bound=tuple[object, ...])


class PackedRows(MutableMapping[str, RowT]):
    """A dict of named tuples that keeps each one pickled, so that a million rows fit in memory.

    A lookup returns a copy, so a changed row must be assigned again.
    """

    def __init__(self, row_type: Callable[..., RowT]) -> None:
        self._row_type = row_type
        self._pickled_rows: dict[str, bytes] = {}

    def __setitem__(self, key: str, row: RowT) -> None:
        self._pickled_rows[key] = pickle.dumps(tuple(row))

    def __getitem__(self, key: str) -> RowT:
        values = pickle.loads(self._pickled_rows[key])  # noqa: S301 (pickled by __setitem__)
        return self._row_type(*values)

    def __delitem__(self, key: str) -> None:
        del self._pickled_rows[key]

    def __contains__(self, key: object) -> bool:
        return key in self._pickled_rows

    def __iter__(self) -> Iterator[str]:
        return iter(self._pickled_rows)

    def __len__(self) -> int:
        return len(self._pickled_rows)
