from fastapi import APIRouter, Response, status

from landfall.accounts.pages import router as pages_router
from landfall.accounts.schemas import DeletionPreview
from landfall.accounts.service import delete_account, load_deletion_preview
from landfall.dependencies import ContextDep
from landfall.live.topics import Topic
from landfall.read_threads import run_on_read_thread
from landfall.schemas import render_json
from landfall.users.dependencies import CurrentUserDep, ReaderDep

router = APIRouter()
router.include_router(pages_router)


@router.get(
    "/v1/me/deletion-preview",
    response_model=DeletionPreview,
    tags=[Topic.ESIMS, Topic.ORDERS, Topic.CREDIT],
)
@run_on_read_thread
def get_deletion_preview(reader: ReaderDep) -> Response:
    """List what deleting the account would lose."""
    with reader.connect() as (connection, user):
        return render_json(load_deletion_preview(connection, user.id))


@router.delete("/v1/me", status_code=status.HTTP_204_NO_CONTENT)
def delete_me(user: CurrentUserDep, context: ContextDep) -> None:
    """Delete the account and end all its sessions. Error: 409 `account_has_open_orders`."""
    with context.database.begin() as session:
        delete_account(session, user.id)
