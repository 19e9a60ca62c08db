import threading
from concurrent.futures import ThreadPoolExecutor, wait

from homereel_server.clock import HOUR_MS, get_system_time_ms
from homereel_server.progress import service
from tests.support.api import TIMEOUT_SEC, create_entry


class CursorReader:
    def __init__(self, device):
        self.device = device
        self.cursor = 0
        self.keys = []

    def pull_all_pages(self):
        has_more = True
        while has_more:
            page = self.device.pull_page(cursor=self.cursor, limit=25)
            self.keys += [change["contentKey"] for change in page["changes"]]
            self.cursor, has_more = page["cursor"], page["hasMore"]


def test_cursor_sees_every_change_of_concurrent_pushes_once(server, phone):
    writers = [server.pair_device(f"Writer {index}") for index in range(4)]
    reader = CursorReader(phone)

    def push_batches(writer):
        keys = []
        for batch_index in range(15):
            batch = [f"{writer.id}:{batch_index}:{index}" for index in range(1 + batch_index * 3)]
            writer.push_changes([create_entry(key) for key in batch])
            keys += batch
        return keys

    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(push_batches, writer) for writer in writers]
        while not all(future.done() for future in futures):
            reader.pull_all_pages()
    reader.pull_all_pages()
    assert sorted(reader.keys) == sorted(key for future in futures for key in future.result())


def test_cursor_does_not_pass_a_push_that_has_not_committed(phone, tablet, monkeypatch):
    has_written, may_commit = threading.Event(), threading.Event()
    write_changes = service.write_changes

    def write_and_pause(session, changes, last_revision):
        write_changes(session, changes, last_revision)
        if changes[0].content_key == "slow":
            has_written.set()
            may_commit.wait(TIMEOUT_SEC)

    monkeypatch.setattr(service, "write_changes", write_and_pause)
    reader = CursorReader(phone)
    with ThreadPoolExecutor(2) as executor:
        executor.submit(phone.push_changes, [create_entry("slow")])
        assert has_written.wait(TIMEOUT_SEC)
        # Without the push lock, this request would commit during the wait.
        wait([executor.submit(tablet.push_changes, [create_entry("fast")])], timeout=0.3)
        reader.pull_all_pages()
        may_commit.set()
    reader.pull_all_pages()
    assert reader.keys == ["slow", "fast"]


def test_latest_of_concurrent_changes_to_one_key_wins(phone, tablet):
    start = get_system_time_ms() - 100 * HOUR_MS

    def push_position(index):
        entry = create_entry("key", index, updatedAt=start + index * HOUR_MS)
        (phone, tablet)[index % 2].push_changes([entry])

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(push_position, reversed(range(24))))
    assert phone.get_positions() == {"key": 23}
