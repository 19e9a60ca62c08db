from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from homereel_server.database import Base
from homereel_server.devices.models import Device


class Backup(Base):
    __tablename__ = "backups"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"))
    format_version: Mapped[int]
    size_bytes: Mapped[int]
    created_at: Mapped[int] = mapped_column(BigInteger)

    device: Mapped[Device] = relationship(lazy="joined")

    @property
    def device_name(self) -> str:
        return self.device.name
