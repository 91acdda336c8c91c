// One structure, already translated, that the screen, the PDF and the CSV file all render.
import type { TFunction } from 'i18next';

import type { Schemas } from '~/api/schemas';
import type { Language } from '~/lib/languages';
import type { RedListStatus } from '~/lib/species';

export interface DocumentLocale {
  t: TFunction;
  language: Language;
}

export interface Cell {
  text: string;
  /** What a spreadsheet gets in place of `text`: a plain number or an ISO 8601 date. */
  value?: number | string;
  isItalic?: boolean;
  /** Colours the cell as a Red List category. */
  status?: RedListStatus;
}

export interface Table {
  caption?: string;
  columns: { label: string; isNumeric?: boolean }[];
  rows: Cell[][];
}

export interface Figure extends Cell {
  label: string;
  /** One sentence that explains the figure. */
  hint?: string;
}

export interface LineChartData {
  points: { x: number; y: number }[];
  xTicks: { x: number; label: string }[];
  xLabel?: string;
  yLabel: string;
  /** A dashed horizontal line. */
  reference?: { y: number; label: string };
}

export interface CalendarRow {
  label: string;
  /** Twelve counts, January first. */
  values: number[];
}

/** A chart carries its values as a table too, for the CSV file and for screen readers. */
export type Block =
  | { kind: 'text'; text: string }
  | { kind: 'warning'; title?: string; text: string }
  | { kind: 'tiles' | 'figures'; figures: Figure[]; isPrimary?: boolean }
  | { kind: 'table'; table: Table }
  | { kind: 'species'; table: Table; entries: Schemas['SpeciesCount'][] }
  | { kind: 'months'; table: Table; row: CalendarRow }
  | { kind: 'calendar'; table: Table; rows: CalendarRow[] }
  | { kind: 'line'; table: Table; chart: LineChartData };

export interface DocumentSection {
  title?: string;
  blocks: Block[];
  /** One line on the method. */
  note?: string;
}

export interface ReportDocument {
  title: string;
  /** The area, period, author and date, beside the outline. */
  facts: Figure[];
  outline?: Schemas['MultiPolygon'];
  sections: DocumentSection[];
}
