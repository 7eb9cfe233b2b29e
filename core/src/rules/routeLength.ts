import {calculateDistanceM, type Coordinate} from './geo';

/** The summed length of every line. The gaps between lines do not count. */
export function calculateRouteLengthM(polylines: Coordinate[][]): number {
  return polylines
    .flatMap(line =>
      line.map((point, index) =>
        calculateDistanceM(line[index - 1] ?? point, point),
      ),
    )
    .reduce((sum, lengthM) => sum + lengthM, 0);
}
