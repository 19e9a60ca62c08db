from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from homereel_server.database import Base


class Progress(Base):
    """`updated_at` is on the server's clock; `device_updated_at` is on the device's."""

    __tablename__ = "progress"

    content_key: Mapped[str] = mapped_column(primary_key=True)
    position_sec: Mapped[float] = mapped_column(Double)
    duration_sec: Mapped[float] = mapped_column(Double)
    finished: Mapped[bool]
    updated_at: Mapped[int] = mapped_column(BigInteger)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    device_updated_at: Mapped[int] = mapped_column(BigInteger)
    revision: Mapped[int] = mapped_column(BigInteger, index=True, unique=True)


class RevisionCounter(Base):
    """One row that holds the highest `Progress.revision`, and serves as the push lock."""

    __tablename__ = "revision_counter"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[int] = mapped_column(BigInteger)
