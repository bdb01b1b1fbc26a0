from landfall.context import AppContext
from landfall.invariants.database import find_database_violations
from landfall.invariants.provider_records import find_provider_violations
from landfall.invariants.violations import Violation


def find_violations(context: AppContext, *, include_providers: bool = True) -> list[Violation]:
    with context.database.connect() as connection:
        violations = find_database_violations(connection)
    if include_providers:
        violations += find_provider_violations(context)
    return violations
