from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, dijkstra

from app.geodesy import Bounds
from app.routing.cells import Edges, VertexIds, decode_vertices
from app.routing.snapping import Exit, Snap


@dataclass(frozen=True)
class JunctionPath:
    """`edges[i]` joins `vertex_ids[i]` and `vertex_ids[i + 1]`, in either direction."""

    start_exit: Exit
    vertex_ids: VertexIds
    edges: Edges
    end_exit: Exit
    length_m: float


class CorridorGraph:
    """The undirected graph of the edges that were fetched for `bounds`."""

    def __init__(self, edges: Edges, bounds: Bounds) -> None:
        self.vertex_ids, nodes = np.unique(
            np.stack([edges["start_id"], edges["end_id"]]), return_inverse=True
        )
        low, high = nodes.min(axis=0), nodes.max(axis=0)
        node_count = len(self.vertex_ids)
        # csr_array sums parallel edges, so only the shortest of each pair of nodes is kept.
        by_length = np.argsort(edges["length_m"])
        self.pair_keys, firsts = np.unique((low * node_count + high)[by_length], return_index=True)
        kept = by_length[firsts]
        self.edges = edges[kept]
        self.matrix = csr_array(
            (self.edges["length_m"], (low[kept], high[kept])), shape=(node_count, node_count)
        )
        _, self.components = connected_components(self.matrix, directed=False)

        lat, lon = decode_vertices(self.vertex_ids).T
        west, south, east, north = bounds
        is_outside = (lat < south) | (lat > north) | (lon < west) | (lon > east)
        self.open_components = set(self.components[is_outside].tolist())

    def get_node(self, vertex_id: int) -> int:
        return int(np.searchsorted(self.vertex_ids, vertex_id))

    def get_component(self, snap: Snap) -> int:
        return int(self.components[self.get_node(snap.edge["start_id"])])

    def is_connected(self, start: Snap, end: Snap) -> bool:
        return self.get_component(start) == self.get_component(end)

    def may_connect_outside(self, start: Snap, end: Snap) -> bool:
        """Tell whether the components of both snaps continue beyond the bounds."""
        return {self.get_component(start), self.get_component(end)} <= self.open_components

    def find_shortest_path(self, start: Snap, end: Snap) -> JunctionPath:
        """Return the shortest path through a junction. The snaps must be connected."""
        start_exits, end_exits = start.list_exits(), end.list_exits()
        sources = [self.get_node(start_exit.vertex_id) for start_exit in start_exits]
        targets = [self.get_node(end_exit.vertex_id) for end_exit in end_exits]
        distances_m, predecessors = dijkstra(
            self.matrix, directed=False, indices=sources, return_predecessors=True
        )
        length_m, row, column = min(
            (
                start_exit.length_m + distances_m[row, targets[column]] + end_exit.length_m,
                row,
                column,
            )
            for row, start_exit in enumerate(start_exits)
            for column, end_exit in enumerate(end_exits)
        )
        reversed_nodes = [targets[column]]
        while reversed_nodes[-1] != sources[row]:
            reversed_nodes.append(predecessors[row, reversed_nodes[-1]])
        nodes = np.array(reversed_nodes[::-1], dtype=np.int64)
        low, high = np.minimum(nodes[:-1], nodes[1:]), np.maximum(nodes[:-1], nodes[1:])
        edges = self.edges[np.searchsorted(self.pair_keys, low * len(self.vertex_ids) + high)]
        return JunctionPath(
            start_exits[row], self.vertex_ids[nodes], edges, end_exits[column], length_m
        )
