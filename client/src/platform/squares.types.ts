export interface SquaresProps {
  /** A square grid, row by row. True is black. */
  rows: boolean[][];
}
