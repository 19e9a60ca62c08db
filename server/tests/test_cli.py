from homereel_server.pairing.instructions import render_qr_code
from tests.support.api import create_client, request_pairing
from tests.support.servers import find_code


def test_first_start_prints_a_code_with_its_qr_code(process_server):
    output = process_server.read_output_until("homereel://pair?")
    code = find_code(output)
    assert render_qr_code(process_server.url, code) in output
    assert request_pairing(create_client(process_server.url), code).status_code == 201


def test_restart_keeps_tokens_valid_and_prints_no_code(process_server):
    phone = process_server.pair_first_device()
    process_server.kill()
    process_server.start()
    assert len(phone.get_json("/v1/devices")) == 1
    assert "Pairing code" not in process_server.kill()


def test_pair_command_prints_a_code_for_the_running_server(process_server, data_dir):
    output = process_server.run_command("pair", "--data-dir", data_dir).stdout
    assert f"Address: {process_server.url}\n" in output
    assert request_pairing(create_client(process_server.url), find_code(output)).status_code == 201


def test_pair_command_rejects_a_directory_that_no_server_uses(process_server, tmp_path):
    result = process_server.run_command("pair", "--data-dir", tmp_path / "unused")
    assert result.returncode == 1
    assert "No server has run in" in result.stderr


def test_occupied_port_is_reported_without_a_traceback(process_server, data_dir):
    port = str(process_server.port)
    result = process_server.run_command("serve", "--port", port, "--data-dir", data_dir)
    assert result.returncode == 1
    assert result.stderr.startswith("Error:")
    assert port in result.stderr
