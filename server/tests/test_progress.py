import pytest

from homereel_server.clock import HOUR_MS, MINUTE_MS, get_system_time_ms
from tests.support.api import create_entry

KEY = "movie:heat:1995"
YEAR_MS = 365 * 24 * HOUR_MS


@pytest.fixture
def now():
    return get_system_time_ms()


def test_pushed_entry_reaches_another_device_unchanged(phone, tablet):
    entry = create_entry("episode:東京 '100%' 🎬:1:2", 61.25)
    phone.push_changes([entry])
    assert tablet.pull_page() == {"changes": [entry], "cursor": 1, "hasMore": False}


def test_pull_returns_pages_after_the_cursor(phone):
    phone.push_changes([create_entry(f"key:{index}") for index in range(5)])
    first_page = phone.pull_page(limit=3)
    second_page = phone.pull_page(cursor=first_page["cursor"], limit=3)
    keys = [change["contentKey"] for change in first_page["changes"] + second_page["changes"]]
    assert keys == [f"key:{index}" for index in range(5)]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_largest_batch_is_stored(phone):
    result = phone.push_changes([create_entry(f"key:{index}") for index in range(10_000)])
    assert result["acceptedCount"] == len(phone.get_positions()) == 10_000


@pytest.mark.parametrize("skew_ms", [0, YEAR_MS, -YEAR_MS])
def test_repeated_push_changes_nothing(phone, now, skew_ms):
    changes = [create_entry(updatedAt=now + skew_ms)]
    phone.push_changes(changes, sent_at=now + skew_ms)
    expected_page = phone.pull_page()
    result = phone.push_changes(changes, sent_at=now + skew_ms)
    assert result == {"acceptedCount": 0, "newerEntries": []}
    assert phone.pull_page() == expected_page


def test_later_change_replaces_an_earlier_one(phone, tablet, now):
    phone.push_changes([create_entry(KEY, 900, updatedAt=now - 2 * HOUR_MS)])
    tablet.push_changes([create_entry(KEY, 100, updatedAt=now - HOUR_MS)])
    assert phone.get_positions() == {KEY: 100}


def test_earlier_change_loses_and_receives_the_later_one(phone, tablet, now):
    later_entry = create_entry(KEY, 100, updatedAt=now - HOUR_MS)
    tablet.push_changes([later_entry])
    result = phone.push_changes([create_entry(KEY, 900, updatedAt=now - 2 * HOUR_MS)])
    assert result == {"acceptedCount": 0, "newerEntries": [later_entry]}


def test_delayed_push_does_not_undo_a_later_one_from_the_same_device(phone, now):
    phone.push_changes([create_entry(KEY, 200, updatedAt=now - 1000)])
    phone.push_changes([create_entry(KEY, 100, updatedAt=now - 2000)])
    assert phone.get_positions() == {KEY: 200}


def test_tie_is_decided_independently_of_arrival_order(phone, tablet, now):
    for key, devices in (("a", (phone, tablet)), ("b", (tablet, phone))):
        for device in devices:
            position_sec = 100 if device is phone else 200
            device.push_changes([create_entry(key, position_sec, updatedAt=now - HOUR_MS)])
    positions = phone.get_positions()
    assert positions["a"] == positions["b"]


def test_latest_duplicate_in_a_batch_wins(phone, now):
    phone.push_changes(
        [create_entry(KEY, 200, updatedAt=now - 1000), create_entry(KEY, 100, updatedAt=now - 2000)]
    )
    assert phone.get_positions() == {KEY: 200}


def test_mark_unwatched_replaces_a_finished_entry(phone, tablet, now):
    phone.push_changes([create_entry(KEY, 6000, finished=True, updatedAt=now - HOUR_MS)])
    unwatched_entry = create_entry(KEY, 0)
    tablet.push_changes([unwatched_entry])
    assert phone.pull_page(cursor=1)["changes"] == [unwatched_entry]


def test_future_timestamp_loses_to_the_next_change(server, phone, tablet, now):
    phone.push_changes([create_entry(KEY, 900, updatedAt=now + YEAR_MS)])
    server.clock_offset_ms = 5 * MINUTE_MS
    later = server.context.clock()
    tablet.push_changes([create_entry(KEY, 100, updatedAt=later)], sent_at=later)
    assert phone.get_positions() == {KEY: 100}


def test_old_offline_change_from_a_fast_clock_loses(phone, tablet, now):
    tablet.push_changes([create_entry(KEY, 100, updatedAt=now - HOUR_MS)])
    old_entry = create_entry(KEY, 900, updatedAt=now + YEAR_MS - 2 * HOUR_MS)
    phone.push_changes([old_entry], sent_at=now + YEAR_MS)
    assert phone.get_positions() == {KEY: 100}


def test_new_change_from_a_slow_clock_wins(phone, tablet, now):
    tablet.push_changes([create_entry(KEY, 100, updatedAt=now - HOUR_MS)])
    phone.push_changes([create_entry(KEY, 900, updatedAt=now - YEAR_MS)], sent_at=now - YEAR_MS)
    assert phone.get_positions() == {KEY: 900}


def test_device_replaces_its_own_change_after_its_clock_is_set_back(phone, now):
    old_entry = create_entry(KEY, 900, updatedAt=now + YEAR_MS - HOUR_MS)
    phone.push_changes([old_entry], sent_at=now + YEAR_MS)
    phone.push_changes([create_entry(KEY, 100)])
    assert phone.get_positions() == {KEY: 100}


def test_cursor_beyond_the_last_revision_is_a_conflict(phone):
    response = phone.client.get("/v1/progress", params={"cursor": 10**30})
    assert (response.status_code, response.json()["code"]) == (409, "cursorAhead")
