from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from landfall.companions import claims, queries, service
from landfall.companions.schemas import (
    ClaimRequest,
    ClaimResult,
    CompanionList,
    CompanionRequest,
    CompanionResponse,
    PendingClaimList,
)
from landfall.dependencies import ContextDep
from landfall.live.topics import Topic
from landfall.read_threads import run_on_read_thread
from landfall.schemas import render_json
from landfall.users.dependencies import CurrentUserDep, ReaderDep

router = APIRouter(prefix="/v1", tags=[Topic.COMPANIONS])


@router.get("/companions", response_model=CompanionList)
@run_on_read_thread
def list_companions(reader: ReaderDep) -> Response:
    with reader.connect() as (connection, user):
        companions = queries.load_companions(connection, reader.context.settings, user.id)
    return render_json(CompanionList(items=companions))


@router.post("/companions", status_code=HTTPStatus.CREATED)
def create_companion(
    body: CompanionRequest, user: CurrentUserDep, context: ContextDep
) -> CompanionResponse:
    """Add a companion.

    Errors about `name`: `invalid_companion_name`. About `phone`: `invalid_phone`,
    `phone_cannot_receive_sms`, `companion_phone_is_own`, `companion_already_exists`.
    Otherwise: `companion_limit_reached`.
    """
    with context.database.begin() as session:
        return service.create_companion(session, context.settings, user.id, body)


@router.put("/companions/{companion_id}", tags=[Topic.ESIMS])
def update_companion(
    companion_id: UUID, body: CompanionRequest, user: CurrentUserDep, context: ContextDep
) -> CompanionResponse:
    """Edit a companion. A new number invalidates the claim link and issues another.

    Errors: those of createCompanion, and `companion_phone_locked`.
    """
    with context.database.begin() as session:
        return service.update_companion(session, context.settings, user.id, companion_id, body)


@router.delete("/companions/{companion_id}", status_code=HTTPStatus.NO_CONTENT, tags=[Topic.ESIMS])
def delete_companion(companion_id: UUID, user: CurrentUserDep, context: ContextDep) -> None:
    """Delete a companion. Error: 409 `companion_has_unclaimed_plan`."""
    with context.database.begin() as session:
        service.delete_companion(session, user.id, companion_id)


@router.post("/companions/{companion_id}/claim-link")
def reissue_claim_link(
    companion_id: UUID, user: CurrentUserDep, context: ContextDep
) -> CompanionResponse:
    """Replace the claim link with one that lasts 30 days. Error: 409 `nothing_to_claim`."""
    with context.database.begin() as session:
        return service.reissue_claim(session, context.settings, user.id, companion_id)


@router.post("/claims", tags=[Topic.ESIMS])
def claim_esim(body: ClaimRequest, user: CurrentUserDep, context: ContextDep) -> ClaimResult:
    """Move the eSIM of the link `/claim/{token}` to the signed-in user. Safe to repeat.

    Errors: `claim_not_found`, `claim_expired`, `claim_already_claimed`, `claim_refunded`,
    `claim_wrong_number`.
    """
    with context.database.begin() as session:
        return claims.claim_by_token(session, context.settings, user.id, body.token)


@router.get("/pending-claims", response_model=PendingClaimList)
@run_on_read_thread
def list_pending_claims(reader: ReaderDep) -> Response:
    """List the unexpired claims that wait for the signed-in user's number."""
    with reader.connect() as (connection, user):
        pending_claims = claims.load_pending_claims(connection, reader.context.settings, user.phone)
    return render_json(PendingClaimList(items=pending_claims))


@router.post("/pending-claims/{claim_id}/acceptance", tags=[Topic.ESIMS])
def accept_pending_claim(claim_id: UUID, user: CurrentUserDep, context: ContextDep) -> ClaimResult:
    """Claim an item of listPendingClaims without its link. Errors are those of claimEsim."""
    with context.database.begin() as session:
        return claims.claim_by_id(session, user.id, claim_id)
