"""Files under static/, held in memory and addressed by content hash."""

import hashlib
import mimetypes
from dataclasses import dataclass
from functools import cache
from pathlib import Path

STATIC_DIRECTORY = Path(__file__).parent / "static"


@dataclass(frozen=True)
class StaticFile:
    content: bytes
    media_type: str | None
    version: str


@cache
def load_static_files() -> dict[str, StaticFile]:
    files = {}
    for path in STATIC_DIRECTORY.iterdir():
        content = path.read_bytes()
        version = hashlib.sha256(content).hexdigest()[:12]
        files[path.name] = StaticFile(content, mimetypes.guess_type(path)[0], version)
    return files


def get_static_url(name: str) -> str:
    return f"/static/{name}?v={load_static_files()[name].version}"
