import { Area, Dot, DottedLine } from "../../components/chart/ChartMarks.jsx";

// Points hold the amount at the start of a day, so they reach 0 only on the day after `runOutDate`.
function listLinePoints(points, runOutDate) {
  const runOutIndex = points.findIndex((point) => point.date === runOutDate);
  if (runOutIndex === -1) return points;
  return [...points.slice(0, Math.max(1, runOutIndex)), { date: runOutDate, value: 0 }];
}

/** The forecast's range, and its line from today until the pellets or the season end. */
export function ProjectionMarks({ points, runOutDate }) {
  const linePoints = listLinePoints(points, runOutDate);
  return (
    <>
      <Area points={points} color="primary" />
      <DottedLine points={linePoints} color="primary" />
      <Dot point={linePoints[0]} color="primary" radius={3.5} />
      <Dot point={linePoints.at(-1)} color="primary" isHollow />
    </>
  );
}
