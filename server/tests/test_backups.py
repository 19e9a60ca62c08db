import pytest

from tests.support.api import BACKUP_CONTENT


def test_backup_is_listed_and_downloaded_by_another_device(phone, tablet):
    backup = phone.upload_backup().raise_for_status().json()
    assert (backup["deviceName"], backup["sizeBytes"]) == ("Phone", len(BACKUP_CONTENT))
    assert tablet.get_json("/v1/backups") == [backup]
    assert tablet.client.get(f"/v1/backups/{backup['id']}").content == BACKUP_CONTENT


def test_backup_of_a_revoked_device_is_kept(phone, tablet):
    backup = phone.upload_backup().json()
    tablet.client.delete(f"/v1/devices/{phone.id}").raise_for_status()
    assert tablet.get_json("/v1/backups") == [backup]


def test_deletion_removes_row_and_file(server, phone):
    path = f"/v1/backups/{phone.upload_backup().json()['id']}"
    assert phone.client.delete(path).status_code == 204
    assert phone.client.get(path).status_code == 404
    assert list(server.context.backup_directory.iterdir()) == []


def test_uploaded_file_name_is_ignored(data_dir, phone):
    backup = phone.upload_backup(file_name="../outside.json").json()
    assert list(data_dir.parent.rglob("*.json")) == [data_dir / "backups" / f"{backup['id']}.json"]


@pytest.mark.parametrize(
    "content", [b"\x1aE\xdf\xa3 matroska", b'{"version": 1}', BACKUP_CONTENT[:-1]]
)
def test_file_that_is_not_a_backup_is_rejected(server, phone, content):
    response = phone.upload_backup(content)
    assert (response.status_code, response.json()["code"]) == (422, "invalidBackup")
    assert list(server.context.backup_directory.iterdir()) == []
