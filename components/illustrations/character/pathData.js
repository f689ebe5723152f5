/** Returns path data with one ellipse per [x, y] in `centers`, so one element draws them all. */
export function buildEllipsesPath(centers, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  const diameter = 2 * radiusX;
  return centers
    .map(([x, y]) => `M${x - radiusX} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0z`)
    .join('');
}

/** Returns path data for a circle at [x, y] whose edge consists of `scallopCount` convex arcs. */
export function buildScallopedPath([x, y], radius, scallopCount) {
  const angleStep = (2 * Math.PI) / scallopCount;
  const chordLength = 2 * radius * Math.sin(angleStep / 2);
  const scallopRadius = (0.58 * chordLength).toFixed(1);
  const vertices = Array.from({ length: scallopCount + 1 }, (_, index) => {
    const vertexX = x + radius * Math.sin(index * angleStep);
    const vertexY = y + radius * Math.cos(index * angleStep);
    return `${vertexX.toFixed(1)} ${vertexY.toFixed(1)}`;
  });
  const arc = `A${scallopRadius} ${scallopRadius} 0 0 0 `;
  return `M${vertices.join(arc)}z`;
}
