import re
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from landfall.errors import ApiError, BodyTooLargeError
from landfall.i18n import N_

MAX_SCREENSHOT_MEGABYTES = 10
MAX_SCREENSHOT_BYTES = MAX_SCREENSHOT_MEGABYTES * 1_000_000
# Keyed by MIME subtype, which is also the stored file's extension.
IMAGE_SIGNATURES = {
    "png": rb"\x89PNG\r\n\x1a\n",
    "jpeg": rb"\xff\xd8\xff",
    "webp": rb"RIFF....WEBP",
    "heic": rb"....ftyp(heic|heix|mif1)",
}


class UnsupportedScreenshotError(ApiError):
    status_code = 415
    code = "unsupported_screenshot"
    message = N_("The screenshot must be a PNG, JPEG, WebP or HEIC picture.")


class ScreenshotTooLargeError(BodyTooLargeError):
    code = "screenshot_too_large"
    message = N_("The screenshot must be {megabytes} MB or smaller.")


def detect_image_subtype(content: bytes) -> str:
    """Go by the content, because the sender chooses the file name and Content-Type."""
    for subtype, signature in IMAGE_SIGNATURES.items():
        if re.match(signature, content, re.DOTALL):
            return subtype
    raise UnsupportedScreenshotError


async def save_screenshot(upload: UploadFile, directory: Path) -> Path:
    content = await upload.read(MAX_SCREENSHOT_BYTES + 1)
    if len(content) > MAX_SCREENSHOT_BYTES:
        raise ScreenshotTooLargeError(megabytes=MAX_SCREENSHOT_MEGABYTES)
    path = directory / f"screenshot-{uuid4()}.{detect_image_subtype(content)}"
    await aiofiles.os.makedirs(directory, mode=0o700, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
    return path
