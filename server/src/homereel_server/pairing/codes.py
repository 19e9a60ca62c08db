"""Pairing codes are eight characters of Crockford's Base32, shown as `XXXX-XXXX`."""

import hashlib
import secrets
import unicodedata

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_LENGTH = 4
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH)) for _ in range(2)
    )


def hash_code(code: str) -> str:
    """Ignores case, character width and separators, and reads O as 0 and I or L as 1."""
    characters = unicodedata.normalize("NFKC", code).upper().translate(CONFUSABLE_LETTERS)
    return hashlib.sha256("".join(filter(str.isalnum, characters)).encode()).hexdigest()
