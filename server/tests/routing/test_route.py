import numpy as np
import pytest

from tests.routing.support import STEP_M, import_lines, request_leg, request_route
from tests.support.reference_graph import ReferenceGraph

CORNER = [(0, 0), (0.01, 0), (0.01, 0.01)]


@pytest.fixture
def add_trails(engine, tmp_path):
    return lambda *lines: import_lines(engine, tmp_path / "trails.geojson", *lines)


def approximate_length_m(step_count):
    return pytest.approx(step_count * STEP_M, abs=0.5)


def test_leg_follows_the_trail_between_mid_edge_positions(client, add_trails):
    add_trails(CORNER)

    assert request_leg(client, (0.004, 0), (0.01, 0.005)) == {
        "snapped": True,
        "unsnappedReason": None,
        "distanceM": approximate_length_m(11),
        "geometry": [[0.004, 0], [0.01, 0], [0.01, 0.005]],
    }


def test_leg_against_the_direction_of_the_line(client, add_trails):
    add_trails(CORNER)

    leg = request_leg(client, (0.01, 0.005), (0.004, 0))

    assert leg["geometry"] == [[0.01, 0.005], [0.01, 0], [0.004, 0]]


def test_leg_includes_the_walk_from_a_waypoint_to_the_trail(client, add_trails):
    add_trails(CORNER)

    leg = request_leg(client, (0.004, -0.001), (0.01, 0.01))

    assert leg["geometry"][:2] == [[0.004, -0.001], [0.004, 0]]
    assert leg["distanceM"] == approximate_length_m(17)


def test_lines_join_at_a_shared_middle_vertex(client, add_trails):
    add_trails(CORNER, [(0.02, 0), (0.01, 0)])

    assert request_leg(client, (0.02, 0), (0.01, 0.01))["distanceM"] == approximate_length_m(20)


def test_shorter_of_two_parallel_edges_is_used(client, add_trails):
    detour = [(0, 0.01), (0.01, 0.01), (0.01, 0.02), (0, 0.02)]
    add_trails([(0, 0), (0, 0.01)], detour, [(0, 0.01), (0, 0.02)], [(0, 0.02), (0, 0.03)])

    assert request_leg(client, (0, 0), (0, 0.03))["distanceM"] == approximate_length_m(30)


def test_loop_is_walked_the_shorter_way(client, add_trails):
    add_trails([*CORNER, (0, 0.01), (0, 0)])

    assert request_leg(client, (0.004, 0), (0, 0.004))["distanceM"] == approximate_length_m(8)


def test_detour_far_outside_the_first_corridor_is_found(client, add_trails):
    add_trails([(0, 0), (0.1, 0), (0.3, 0), (0.3, 0.01), (0.1, 0.01), (0, 0.01)])

    assert request_leg(client, (0, 0), (0, 0.01))["distanceM"] == approximate_length_m(610)


def test_shorter_path_outside_the_first_corridor_beats_switchbacks_inside(client, add_trails):
    switchbacks = [(0.005 + 0.04 * (index % 2), 0.014 + index / 5000) for index in range(11)]
    outside = [
        [(0.01, 0.01), (0.06, 0.01)],
        [(0.06, 0.01), (0.06, 0.02)],
        [(0.06, 0.02), (0.01, 0.02)],
    ]
    add_trails([(0.01, 0.01), *switchbacks, (0.01, 0.02)], *outside)

    assert request_leg(client, (0.01, 0.01), (0.01, 0.02))["distanceM"] == approximate_length_m(110)


def test_disconnected_fragment_gives_way_to_a_connected_trail_beside_it(client, add_trails):
    add_trails(CORNER, [(0.003, 0.0003), (0.005, 0.0003)])

    assert request_leg(client, (0.004, 0.0003), (0.01, 0.01))["distanceM"] == approximate_length_m(
        16.3
    )


def test_leg_far_from_every_trail_is_straight(client, add_trails):
    add_trails(CORNER)

    assert request_leg(client, (0, 0), (0, 0.02)) == {
        "snapped": False,
        "unsnappedReason": "no_trail_nearby",
        "distanceM": approximate_length_m(20),
        "geometry": [[0, 0], [0, 0.02]],
    }


def test_short_leg_does_not_detour_to_a_trail_and_back(client, add_trails):
    add_trails(CORNER)

    leg = request_leg(client, (0.004, 0.002), (0.005, 0.002))

    assert leg["unsnappedReason"] == "no_trail_nearby"


def test_lines_that_cross_without_a_shared_vertex_are_not_connected(client, add_trails):
    add_trails([(0, 0.01), (0.02, 0.01)], [(0.01, 0), (0.01, 0.02)])

    leg = request_leg(client, (0, 0.01), (0.01, 0))

    assert (leg["snapped"], leg["unsnappedReason"]) == (False, "not_connected")


def test_repeated_waypoint_is_a_leg_of_no_length(client, add_trails):
    add_trails(CORNER)

    assert request_leg(client, (0.004, 0), (0.004, 0))["distanceM"] == approximate_length_m(0)


def test_route_sums_snapped_and_straight_legs(client, add_trails):
    add_trails(CORNER)

    route = request_route(client, (0, 0), (0.01, 0.01), (0.01, 0.03)).json()

    assert [leg["snapped"] for leg in route["legs"]] == [True, False]
    assert route["distanceM"] == approximate_length_m(40)
    assert "OpenStreetMap" in route["attribution"]


def test_lengths_equal_dijkstra_on_a_random_grid_over_many_cells(client, add_trails):
    random = np.random.default_rng(7)
    indexes = np.stack(np.mgrid[:16, :16], axis=-1)
    grid = ((44.9, -110.1) + indexes * 0.015 + random.uniform(0, 0.005, indexes.shape)).round(6)
    rows = [*grid, *grid.transpose(1, 0, 2)]
    lines = [part for row in rows for part in np.split(row, np.sort(random.choice(16, 6)))]
    lines = [line for line in lines if len(line) > 1]
    add_trails(*lines)
    graph = ReferenceGraph(lines)

    for _ in range(60):
        start, end = random.choice(len(graph.segments), 2, replace=False)
        leg = request_leg(client, graph.midpoints[start], graph.midpoints[end])
        length_m = leg["distanceM"] if leg["snapped"] else np.inf
        assert length_m == pytest.approx(graph.compute_length_m(start, end), abs=1)


@pytest.mark.parametrize(
    ("pts", "expected_code"),
    [
        ("", "invalid_request"),
        ("45,-110", "invalid_request"),
        ("45,-110;91,-110", "invalid_request"),
        ("45,-110;nan,-110", "invalid_request"),
        ("45,-110;45", "invalid_request"),
        (";".join(["45,-110"] * 51), "too_many_waypoints"),
        ("45,-110;45.5,-110", "leg_too_long"),
        (";".join(["45,-110;45.4,-110"] * 4), "route_too_long"),
    ],
)
def test_invalid_waypoints_are_refused(client, pts, expected_code):
    response = client.get("/route", params={"pts": pts})

    assert (response.status_code, response.json()["errorCode"]) == (422, expected_code)


@pytest.mark.parametrize("waypoints", [[(90, 0), (89.9, 180)], [(52, 179.99), (52, -179.99)]])
def test_pole_and_antimeridian_give_straight_legs(client, add_trails, waypoints):
    add_trails([(52, 179.99), (52.01, 179.99)], [(52, -179.99), (52.01, -179.99)])

    assert request_leg(client, *waypoints)["snapped"] is False
