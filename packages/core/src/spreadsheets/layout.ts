import type { z } from 'zod';
import type { ColumnName } from './columns.ts';

/** A row of a file that has at least one filled cell. */
export interface TableRow {
  rowNumber: number;
  cells: string[];
}

/** A row's filled cells. */
export type NamedCells = Partial<Record<ColumnName, string>>;

export type RowValues = Partial<Record<ColumnName, string | number>>;

export type NumberedRow<Values> = Values & { rowNumber: number };

/** What one kind of import expects of a file. */
export interface ImportLayout {
  templateColumns: ColumnName[];
  /** Read where a file has them, but left out of the template. */
  extraColumns?: ColumnName[];
  requiredColumns: ColumnName[];
  /** Rows with the same value in this column are checked and applied in one batch. */
  groupColumn: ColumnName;
  /** Returns the cells to parse, or undefined for a row that has nothing to import. */
  prepareCells?: (cells: NamedCells) => NamedCells | undefined;
  rowSchema: z.ZodType<RowValues>;
}
