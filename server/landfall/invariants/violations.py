from typing import NamedTuple


class Violation(NamedTuple):
    invariant: str
    record_id: str

    def __str__(self) -> str:
        return f"{self.record_id}  violates: {self.invariant}"
