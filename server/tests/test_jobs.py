from sqlalchemy import func, select

from homereel_server.clock import HOUR_MS, MINUTE_MS
from homereel_server.jobs.scheduler import run_cleanup, schedule_cleanup
from homereel_server.pairing.models import PairingCode
from tests.support.api import request_pairing, wait_until


def count_codes(server):
    with server.context.open_session() as session:
        return session.scalar(select(func.count()).select_from(PairingCode))


def test_scheduled_job_removes_only_expired_codes(server):
    server.issue_code()
    server.clock_offset_ms = 11 * MINUTE_MS
    valid_code = server.issue_code()
    with schedule_cleanup(server.context):
        wait_until(lambda: count_codes(server) == 1)
    assert request_pairing(server.client, valid_code).status_code == 201


def test_cleanup_keeps_the_last_five_backups_of_each_device(server, phone, tablet):
    tablet_backup_id = tablet.upload_backup().json()["id"]
    phone_backup_ids = []
    for _ in range(7):
        server.clock_offset_ms += MINUTE_MS
        phone_backup_ids.append(phone.upload_backup().json()["id"])
    run_cleanup(server.context)
    expected_ids = {tablet_backup_id, *phone_backup_ids[2:]}
    assert {backup["id"] for backup in phone.get_json("/v1/backups")} == expected_ids
    assert {path.stem for path in server.context.backup_directory.iterdir()} == expected_ids


def test_cleanup_removes_a_partial_file_after_an_hour(server):
    partial_path = server.context.backup_directory / "interrupted.partial"
    partial_path.touch()
    run_cleanup(server.context)
    assert partial_path.exists()
    server.clock_offset_ms = 2 * HOUR_MS
    run_cleanup(server.context)
    assert not partial_path.exists()
