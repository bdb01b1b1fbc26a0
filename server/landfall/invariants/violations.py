from typing import NamedTuple


class Violation(NamedTuple):
    invariant: str
    record_id: str
