/** A rectangle in pixels. */
export interface Block {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface BlockStyle {
  color: string;
  opacity?: number;
  cornerRadius?: number;
}

function createBlockPath({ x, y, width, height }: Block, cornerRadius: number): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + radius} ${y}H${right - radius}Q${right} ${y} ${right} ${y + radius}`,
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}`,
    `H${x + radius}Q${x} ${bottom} ${x} ${bottom - radius}`,
    `V${y + radius}Q${x} ${y} ${x + radius} ${y}Z`,
  ].join('');
}

/** Returns an echarts series that draws all blocks as one path, so that it is one native view for any count. */
export function createBlockSeries(
  listBlocks: (chartWidth: number) => Block[],
  { color, opacity = 1, cornerRadius = 0 }: BlockStyle,
): object {
  return {
    type: 'custom',
    coordinateSystem: 'none',
    data: [0],
    renderItem: (_params: unknown, api: { getWidth(): number }) => {
      const paths = listBlocks(api.getWidth()).map((block) => createBlockPath(block, cornerRadius));
      if (paths.length === 0) return null;
      return { type: 'path', shape: { pathData: paths.join('') }, style: { fill: color, opacity } };
    },
  };
}
