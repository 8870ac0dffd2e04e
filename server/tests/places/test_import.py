import zipfile

import pytest

from tests.places.support import HEADER, build_gnis_text, import_rows, search_names, search_places
from tests.support.cli import run_cli
from tests.support.sample_data import SAMPLE_DATA_DIRECTORY, requires_sample_data

ELK_GAP = "1|Elk Gap|Gap|Idaho|Ada|43.5|-116.2"
OWL_BUTTE = "2|Owl Butte|Summit|Utah|Iron|38.1|-113.2"


def write_archive(path, text):
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("Text/DomesticNames_ID.txt", text)
        archive.writestr("Text/DomesticNames_ID.xml", "<metadata/>")
    return path


def test_zip_archive_is_imported(engine, client, tmp_path):
    run_cli(engine, "import-places", write_archive(tmp_path / "a.zip", build_gnis_text(ELK_GAP)))

    assert search_names(client, "elk") == ["Elk Gap"]


def test_columns_are_read_by_header_name(engine, client, tmp_path):
    lines = ["|".join(["extra", *reversed(line.split("|"))]) for line in [HEADER, ELK_GAP]]
    (tmp_path / "a.txt").write_text("\n".join(lines))

    run_cli(engine, "import-places", tmp_path / "a.txt")

    assert [place["lat"] for place in search_places(client, "elk")] == [43.5]


def test_stray_whitespace_and_nul_characters_are_dropped(engine, client, tmp_path):
    import_rows(engine, tmp_path, "", " 1 | Elk\u00a0 Gap\0|Gap|Idaho|Ada|43.5|-116.2", "||||||")

    assert search_names(client, "elk") == ["Elk Gap"]


@pytest.mark.parametrize("coordinates", ["0.0|0.0", "|-116"])
def test_feature_with_unknown_coordinates_is_skipped(engine, client, tmp_path, coordinates):
    import_rows(engine, tmp_path, ELK_GAP, f"2|Elk Flat|Flat|Idaho|Ada|{coordinates}")

    assert search_names(client, "elk") == ["Elk Gap"]


def test_second_state_is_added_to_the_first(engine, client, tmp_path):
    import_rows(engine, tmp_path, ELK_GAP)
    import_rows(engine, tmp_path, OWL_BUTTE)

    assert search_names(client, "elk") + search_names(client, "owl") == ["Elk Gap", "Owl Butte"]


def test_renamed_feature_is_updated(engine, client, tmp_path):
    import_rows(engine, tmp_path, ELK_GAP)
    import_rows(engine, tmp_path, ELK_GAP.replace("Elk Gap", "Wapiti Gap"))

    assert search_names(client, "gap") == ["Wapiti Gap"]


def test_repeated_import_is_skipped(engine, tmp_path):
    import_rows(engine, tmp_path, ELK_GAP)

    assert "already imported" in import_rows(engine, tmp_path, ELK_GAP).output


@pytest.mark.parametrize(
    ("bad_row", "expected_message"),
    [
        ("3|Cut|Gap|Ida", "line 3: expected 7 columns, found 4"),
        ("3|Bad|Gap|Idaho|Ada|north|-116", "line 3: prim_lat_dec is 'north'"),
        ("3|Bad|Gap|Idaho|Ada|-116|43", "line 3: prim_lat_dec is '-116'"),
        ("x|Bad|Gap|Idaho|Ada|43|-116", "line 3: feature_id is 'x'"),
    ],
)
def test_failed_import_leaves_the_old_names(engine, client, tmp_path, bad_row, expected_message):
    import_rows(engine, tmp_path, ELK_GAP)

    result = import_rows(engine, tmp_path, OWL_BUTTE, bad_row)

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert search_names(client, "elk") + search_names(client, "owl") == ["Elk Gap"]


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("a.txt", b"name,lat,lon\n", "header lacks feature_id"),
        ("a.txt", HEADER.encode(), "no GNIS name"),
        ("a.txt", build_gnis_text(ELK_GAP).encode("utf-16"), "not UTF-8"),
        ("a.zip", b"PK\x03\x04", "not a complete zip"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(
    engine, tmp_path, file_name, content, expected_message
):
    (tmp_path / file_name).write_bytes(content)

    assert expected_message in run_cli(engine, "import-places", tmp_path / file_name).stderr


def test_bundled_towns_come_largest_first_without_a_position(engine, client):
    run_cli(engine, "import-towns")

    assert [place["state"] for place in search_places(client, "portland")[:2]] == [
        "Oregon",
        "Maine",
    ]


def test_gnis_record_replaces_its_bundled_town(engine, client, tmp_path):
    run_cli(engine, "import-towns")
    import_rows(engine, tmp_path, "1|Flagstaff|Populated Place|Arizona|Coconino|35.2|-111.65")

    assert [place["county"] for place in search_places(client, "flagstaff, az")] == ["Coconino"]


@requires_sample_data
def test_unchanged_state_file_is_imported(engine, client):
    run_cli(engine, "import-places", SAMPLE_DATA_DIRECTORY / "gazetteer/DomesticNames_RI.txt")

    assert search_names(client, "jerimoth hil")[0] == "Jerimoth Hill"
