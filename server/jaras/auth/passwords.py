"""Argon2id password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# glibc returns a freed block to the system only above 32 MiB; a smaller one stays resident.
_HASHER = CryptContext(
    schemes=["argon2"], argon2__memory_cost=46 * 1024, argon2__rounds=1, argon2__parallelism=1
)
# Bounds the CPU and memory that a burst of sign-ins can take from order traffic.
_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_EXECUTOR.submit(_HASHER.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None fails in the same time as a wrong password."""
    return await asyncio.wrap_future(_EXECUTOR.submit(_HASHER.verify, password, password_hash))
