import type { Grid, Row } from '@tidy/domain/import';
import Papa from 'papaparse';
import { rowOf } from '../row.ts';
import { MAX_ROWS } from '../table.ts';

export function split(text: string, separator: string): Grid {
  const rows: Row[] = [];
  let number = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }, parser) {
      number += 1;
      if (errors.length > 0) brokenRow ??= number;
      const row = rowOf(data, number);
      if (row) rows.push(row);
      if (rows.length === MAX_ROWS) parser.abort();
    },
  });
  return { name: '', separator, rows, brokenRow };
}
