/** Returns the SVG path of a regular hexagon with a vertex at the top. */
export function createHexagonPath(
  centerX: number,
  centerY: number,
  radius: number,
): string {
  const vertices = [0, 1, 2, 3, 4, 5].map(index => {
    const angleRad = (index * Math.PI) / 3;
    const x = centerX + radius * Math.sin(angleRad);
    const y = centerY - radius * Math.cos(angleRad);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
