import pytest
from rich.progress import Progress

from app.routing.importer import import_trails
from app.routing.trail_files import read_walkable_lines
from tests.routing.support import build_feature, import_lines, request_leg, write_geojson
from tests.support.cli import run_cli
from tests.support.sample_data import SAMPLE_DATA_DIRECTORY, requires_sample_data

WEST = [(0.01, 0), (0.01, 0.01), (0.01, 0.02)]
NORTH = [(0.01, 0.01), (0.03, 0.01)]
DISTANT = [(1, 1), (1, 1.02)]

OSM_XML = """<osm version="0.6">
  <node id="1" lat="44.1" lon="-72.1"/><node id="2" lat="44.2" lon="-72.2"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="path"/></way>
  <way id="2"><nd ref="2"/><nd ref="1"/><tag k="highway" v="track"/><tag k="access" v="private"/></way>
  <way id="3"><nd ref="2"/><nd ref="1"/><tag k="waterway" v="stream"/></way>
</osm>"""  # noqa: E501


def is_snapped(client, line):
    return request_leg(client, line[0], line[-1])["snapped"]


@pytest.mark.parametrize(
    ("tags", "expected_count"),
    [
        ({"highway": "motorway"}, 1),
        ({"highway": "motorway_link"}, 1),
        ({"highway": "proposed"}, 1),
        ({"access": "private"}, 1),
        ({"Access": "Private"}, 1),
        ({"access": "no"}, 1),
        ({"foot": "no"}, 1),
        ({"access": "no", "foot": "designated"}, 2),
        ({"highway": "track"}, 2),
    ],
)
def test_tags_decide_whether_a_line_is_read(tmp_path, tags, expected_count):
    path = write_geojson(tmp_path / "a.geojson", build_feature(WEST), build_feature(NORTH, **tags))

    assert len(read_walkable_lines(path)) == expected_count


def test_osm_file_gives_only_its_walkable_highways(tmp_path):
    path = tmp_path / "extract.osm"
    path.write_text(OSM_XML)

    assert [line.round(7).tolist() for line in read_walkable_lines(path)] == [
        [[44.1, -72.1], [44.2, -72.2]]
    ]


def test_features_that_are_not_lines_are_skipped_and_counted(tmp_path, caplog):
    point = build_feature(WEST) | {"geometry": {"type": "Point", "coordinates": [0, 0]}}
    no_geometry = build_feature(WEST) | {"geometry": None}
    path = write_geojson(tmp_path / "a.json", point, no_geometry, build_feature(WEST))

    assert len(read_walkable_lines(path)) == 1
    assert "Skipped 2 features" in caplog.text


def test_separate_imports_connect_in_the_middle_of_a_line(engine, client, tmp_path):
    import_lines(engine, tmp_path / "west.geojson", WEST)
    import_lines(engine, tmp_path / "north.geojson", NORTH)

    assert request_leg(client, WEST[0], NORTH[-1])["geometry"] == [
        [0.01, 0],
        [0.01, 0.01],
        [0.03, 0.01],
    ]


def test_repeated_import_is_skipped(engine, tmp_path):
    import_lines(engine, tmp_path / "a.geojson", WEST)

    assert "already imported" in import_lines(engine, tmp_path / "a.geojson", WEST).output


def test_new_version_of_a_file_removes_its_deleted_trails(engine, client, tmp_path):
    import_lines(engine, tmp_path / "a.geojson", WEST, NORTH)
    import_lines(engine, tmp_path / "a.geojson", WEST)

    assert (is_snapped(client, WEST), is_snapped(client, NORTH)) == (True, False)


def test_file_of_the_same_name_for_another_area_is_added(engine, client, tmp_path):
    import_lines(engine, tmp_path / "export.geojson", WEST)
    import_lines(engine, tmp_path / "export.geojson", DISTANT)

    assert (is_snapped(client, WEST), is_snapped(client, DISTANT)) == (True, True)


class InterruptedProgress(Progress):
    def track(self, sequence, description):
        yield from sequence
        if description == "Building the graph":
            raise KeyboardInterrupt


def test_interrupted_import_leaves_the_earlier_trails(engine, client, tmp_path):
    import_lines(engine, tmp_path / "a.geojson", WEST)
    path = write_geojson(tmp_path / "a.geojson", build_feature(NORTH))

    with pytest.raises(KeyboardInterrupt):
        import_trails(engine, path, InterruptedProgress())

    assert (is_snapped(client, WEST), is_snapped(client, NORTH)) == (True, False)


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("a.geojson", '{"type": "FeatureCollection", "features": [{"ty', "is not a complete"),
        ("a.osm.pbf", "<html>Not found</html>", "is not a complete"),
        ("a.geojson", '{"type": "FeatureCollection", "features": []}', "has no LineString"),
        ("a.geojson", '{"type": "LineString", "coordinates": [[45, -110], [46, -110]]}', "WGS 84"),
        ("a.geojson", '{"type": "LineString", "coordinates": [[1, 1], [1, NaN]]}', "WGS 84"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(
    engine, tmp_path, file_name, content, expected_message
):
    (tmp_path / file_name).write_text(content)

    result = run_cli(engine, "import-trails", tmp_path / file_name)

    assert result.exit_code == 1
    assert expected_message in result.stderr


@requires_sample_data
def test_truncated_pbf_is_refused(engine, tmp_path):
    content = (SAMPLE_DATA_DIRECTORY / "vermont/northern-vermont.osm.pbf").read_bytes()
    (tmp_path / "a.osm.pbf").write_bytes(content[: len(content) * 9 // 10])

    assert "is not a complete" in run_cli(engine, "import-trails", tmp_path / "a.osm.pbf").stderr


@requires_sample_data
def test_vermont_extract_routes_from_stowe_to_waterbury(engine, client):
    run_cli(engine, "import-trails", SAMPLE_DATA_DIRECTORY / "vermont/northern-vermont.osm.pbf")

    leg = request_leg(client, (44.4654, -72.6874), (44.3378, -72.7562))

    assert leg["snapped"]
    assert 15_200 < leg["distanceM"] < 18_000
