from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Form, status
from fastapi.concurrency import run_in_threadpool

from landfall.dependencies import ClientAddressDep, ContextDep, LocaleDep
from landfall.errors import RateLimitedError
from landfall.support.models import SupportRequest
from landfall.support.schemas import SupportRequestForm, SupportRequestReceipt
from landfall.support.screenshots import save_screenshot
from landfall.support.service import format_reference, submit_request
from landfall.users.dependencies import OptionalUserDep

SUPPORT_REQUESTS_PATH = "/v1/support-requests"

router = APIRouter()


@router.post(SUPPORT_REQUESTS_PATH, status_code=status.HTTP_202_ACCEPTED)
async def create_support_request(
    form: Annotated[SupportRequestForm, Form(media_type="multipart/form-data")],
    user: OptionalUserDep,
    context: ContextDep,
    locale: LocaleDep,
    client_address: ClientAddressDep,
) -> SupportRequestReceipt:
    """Mail a message to support. A session is optional, and tells support who is writing."""
    directory = context.settings.upload_directory
    screenshot_path = await save_screenshot(form.screenshot, directory) if form.screenshot else None
    request = SupportRequest(
        user_id=user.id if user else None,
        reply_address=form.reply_address,
        message=form.message,
        locale=locale,
        order_reference=form.order_id,
        iccid=form.iccid,
        device=form.device,
        screenshot_file_name=screenshot_path.name if screenshot_path else None,
    )
    try:
        await run_in_threadpool(submit_request, context, request, client_address)
    except RateLimitedError:
        if screenshot_path:
            await aiofiles.os.remove(screenshot_path)
        raise
    return SupportRequestReceipt(reference=format_reference(request))
