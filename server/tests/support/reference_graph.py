import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from app.geodesy import compute_segment_lengths_m


class ReferenceGraph:
    """Dijkstra over every segment of `lines`, with none of the router's cells or corridors."""

    def __init__(self, lines):
        endpoints = np.concatenate([np.stack([line[:-1], line[1:]], axis=1) for line in lines])
        self.positions, nodes = np.unique(
            endpoints.reshape(-1, 2).round(7), axis=0, return_inverse=True
        )
        self.segments = np.unique(np.sort(nodes.reshape(-1, 2)), axis=0)
        segment_ends = self.positions[self.segments]
        self.lengths_m = compute_segment_lengths_m(segment_ends.reshape(-1, 2))[::2]
        self.midpoints = segment_ends.mean(axis=1)
        self.matrix = csr_array((self.lengths_m, self.segments.T), shape=(len(self.positions),) * 2)

    def compute_length_m(self, start_index, end_index):
        """Return the path length between the midpoints of two different segments, or inf."""
        sources, targets = self.segments[start_index], self.segments[end_index]
        distances_m = dijkstra(self.matrix, directed=False, indices=sources, min_only=True)
        return distances_m[targets].min() + self.lengths_m[[start_index, end_index]].sum() / 2
