import re
import secrets

from landfall.text_input import normalize_characters

# Excludes the look-alike characters 0, O, 1, I and L.
REFERRAL_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
REFERRAL_CODE_LENGTH = 8
# Long enough for a whole pasted invitation message.
MAX_REFERRAL_INPUT_LENGTH = 500

_CODE_PATTERN = re.compile(f"[{REFERRAL_CODE_ALPHABET}]{{{REFERRAL_CODE_LENGTH}}}")
_LINK_PATTERN = re.compile(r"/R/([A-Z0-9-]+)")


def generate_referral_code() -> str:
    return "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))


def normalize_referral_code(text: str) -> str | None:
    """Return the code in `text`, a typed code or a pasted link, or None if it is malformed."""
    uppercase_text = normalize_characters(text).upper()
    link_match = _LINK_PATTERN.search(uppercase_text)
    code_text = link_match[1] if link_match else uppercase_text
    code = "".join(filter(str.isalnum, code_text))
    return code if _CODE_PATTERN.fullmatch(code) else None
