// Builds HTML from plain text. Every piece of text is escaped on its way in.

export interface Column<Row> {
  heading: string;
  /** Percent of the table's width. A column without one takes what is left. */
  width?: number;
  text(row: Row): string;
  className?(row: Row): string;
}

function escapeText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function element(tag: string, text: string, className?: string): string {
  const attributes = className ? ` class="${className}"` : '';
  return `<${tag}${attributes}>${escapeText(text)}</${tag}>`;
}

export function table<Row>(columns: Column<Row>[], rows: Row[]): string {
  const across = (cell: (column: Column<Row>) => string): string =>
    columns.map(cell).join('');
  const widths = across(({ width }) =>
    width ? `<col style="width:${width}%">` : '<col>'
  );
  const headings = across(({ heading }) => element('th', heading));
  const body = rows.map(row =>
    across(column => element('td', column.text(row), column.className?.(row)))
  );
  const lines = [headings, ...body].map(cells => `<tr>${cells}</tr>`);
  return `<table>${widths}${lines.join('')}</table>`;
}
