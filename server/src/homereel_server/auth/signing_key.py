import os
import secrets
import tempfile
from pathlib import Path

SIGNING_KEY_BYTES = 32


def load_signing_key(data_dir: Path) -> bytes:
    """Returns the key that signs access tokens, generating it on the first call."""
    key_path = data_dir / "signing.key"
    if not key_path.exists():
        # The temporary file has mode 0600, and the rename never exposes a partial key.
        with tempfile.NamedTemporaryFile(dir=data_dir, delete=False) as temporary_file:
            temporary_file.write(secrets.token_bytes(SIGNING_KEY_BYTES))
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        Path(temporary_file.name).replace(key_path)
    signing_key = key_path.read_bytes()
    if len(signing_key) < SIGNING_KEY_BYTES:
        raise ValueError(
            f"{key_path} is shorter than {SIGNING_KEY_BYTES} bytes; delete it to generate a new key"
        )
    return signing_key
