"""Imports every model, so that `Base.metadata` describes the whole schema."""

from homereel_server.backups.models import Backup
from homereel_server.database import Base
from homereel_server.devices.models import Device
from homereel_server.pairing.models import PairingCode
from homereel_server.progress.models import Progress, RevisionCounter

__all__ = ["Backup", "Base", "Device", "PairingCode", "Progress", "RevisionCounter"]
