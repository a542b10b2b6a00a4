import { arc } from 'd3-shape';

const FULL_TURN = 2 * Math.PI;
const generateArc = arc().cornerRadius(5);

function createArcPath(progress: number): string {
  return (
    generateArc({
      innerRadius: 40,
      outerRadius: 50,
      startAngle: 0,
      endAngle: progress * FULL_TURN,
    }) ?? ''
  );
}

/** Contains no user text, so nothing needs escaping. */
export function createRingSvg(progress: number, color: `#${string}`): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <path d="${createArcPath(1)}" fill="${color}" fill-opacity="0.125"/>
    <path d="${createArcPath(progress)}" fill="${color}"/>
  </svg>`;
}
