/** Returns the vertices of a regular hexagon, clockwise from the one at the top. */
export function listHexagonVertices(
  centerX: number,
  centerY: number,
  radius: number,
): { x: number; y: number }[] {
  return [0, 1, 2, 3, 4, 5].map(index => {
    const angleRad = (index * Math.PI) / 3;
    return {
      x: centerX + radius * Math.sin(angleRad),
      y: centerY - radius * Math.cos(angleRad),
    };
  });
}

export function createHexagonPath(
  centerX: number,
  centerY: number,
  radius: number,
): string {
  const points = listHexagonVertices(centerX, centerY, radius).map(
    ({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`,
  );
  return `M${points.join('L')}Z`;
}
