export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** The non-blank rows of a worksheet or a delimited text file. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** Titles and notes may fill this many rows above the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export function hasContent(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}
