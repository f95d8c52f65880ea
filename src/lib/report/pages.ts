// iOS does not repeat a table's head on a new page, so each page gets a table of its own.
// Heights are in points, and follow the sizes in style.ts.

/** A4 has 770 inside its margins. The rest is for the footnotes, and for fonts that run larger. */
const PAGE_HEIGHT = 670;
/** The title, the user's details and the headings, which are on the first page only. */
const HEADER_HEIGHT = 175;
const LINE_HEIGHT = 11;
const ROW_PADDING = 5;
const LETTERS_PER_LINE = { totals: 56, days: 38 };

/** A day's row grows with its workplace's name. */
export function rowHeight(name: string, lettersPerLine = LETTERS_PER_LINE.days): number {
  // A capital is about a third wider than a small letter.
  const letters = name.length + (name.match(/\p{Lu}/gu)?.length ?? 0) / 3;
  return Math.max(1, Math.ceil(letters / lettersPerLine)) * LINE_HEIGHT + ROW_PADDING;
}

/** Splits the days' rows into pages. The first page also holds a total for each of these names. */
export function paginate<Row extends { height: number }>(
  rows: Row[],
  totalNames: string[],
): Row[][] {
  let page: Row[] = [];
  const pages = [page];
  let filled = totalNames.reduce(
    (sum, name) => sum + rowHeight(name, LETTERS_PER_LINE.totals),
    HEADER_HEIGHT,
  );

  for (const row of rows) {
    if (page.length > 0 && filled + row.height > PAGE_HEIGHT) {
      page = [];
      pages.push(page);
      filled = 0;
    }
    page.push(row);
    filled += row.height;
  }
  return pages;
}
