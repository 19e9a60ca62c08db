import secrets

from passlib.context import CryptContext

# OWASP's minimum Argon2id parameters are ample for a secret of 256 random bits.
crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> str:
    return str(crypt_context.hash(secret))


def verify_secret(secret: str, secret_hash: str) -> bool:
    return bool(crypt_context.verify(secret, secret_hash))
