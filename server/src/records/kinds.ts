import { raw } from 'sql-template-tag';

export type RecordKind = 'observation' | 'annotation';

export const tablesByKind = { observation: raw('observations'), annotation: raw('annotations') };

export const RECORD_TABLES = Object.values(tablesByKind);
