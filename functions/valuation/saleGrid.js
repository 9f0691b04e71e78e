import { milesBetween } from "@gablemark/domain";

// Each sale stores its cell in four grids, so that an area is an equality filter and
// its cost doesn't depend on the sales outside it.

const CELL_DEGREES = [0.004, 0.01, 0.025, 0.0625];

/** Firestore allows 30 disjunctions in a query, and two property types double the cells. */
const CELL_COUNTS = [6, 15];

const CELL_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

const getCellField = (level) => `cell${level}`;

const formatCell = (row, column) => `${row}_${column}`;

export const buildCellFields = ({ lat, lng }) =>
  Object.fromEntries(
    CELL_DEGREES.map((degrees, level) => [
      getCellField(level),
      formatCell(Math.floor(lat / degrees), Math.floor(lng / degrees)),
    ]),
  );

function listNearestCells(position, degrees) {
  const listIndexes = (coordinate) =>
    CELL_OFFSETS.map((offset) => Math.floor(coordinate / degrees) + offset);
  return listIndexes(position.lat)
    .flatMap((row) =>
      listIndexes(position.lng).map((column) => ({
        cell: formatCell(row, column),
        miles: milesBetween(position, {
          lat: (row + 0.5) * degrees,
          lng: (column + 0.5) * degrees,
        }),
      })),
    )
    .sort((left, right) => left.miles - right.miles)
    .map(({ cell }) => cell);
}

/** Roughly round areas around `position`, from 0.3 to 8 miles in radius. Each is 2.5 times the last. */
export const listSearchAreas = (position) =>
  CELL_DEGREES.flatMap((degrees, level) => {
    const cells = listNearestCells(position, degrees);
    return CELL_COUNTS.map((count) => ({
      field: getCellField(level),
      cells: cells.slice(0, count),
    }));
  });
