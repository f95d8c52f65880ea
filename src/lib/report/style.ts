import { palettes } from '@/theme';

const { text, muted, line, primary } = palettes.light;

/** Printers drop backgrounds, so the report is drawn with type and rules alone. */
export const reportStyle = (footer: string) => `
@page {
  size: A4;
  margin: 36pt;
  font: 8pt sans-serif;
  color: ${muted};
  @bottom-left { content: "${escapeCss(footer)}"; }
  @bottom-right { content: counter(page) " / " counter(pages); }
}
body { margin: 0; color: ${text}; font: 9pt/1.35 -apple-system, Roboto, "Segoe UI", Arial, sans-serif; }
h1 { margin: 0 0 10pt; padding-bottom: 6pt; border-bottom: 2pt solid ${primary}; font-size: 17pt; }
h2 { margin: 18pt 0 4pt; font-size: 11pt; color: ${primary}; break-after: avoid; }
dl { display: grid; grid-template-columns: 1fr 1fr; gap: 6pt 18pt; margin: 0; }
dt { color: ${muted}; font-size: 8pt; }
dd { margin: 0; font-size: 10pt; font-weight: 600; overflow-wrap: anywhere; }
table { width: 100%; margin-bottom: 10pt; border-collapse: collapse; table-layout: fixed; break-inside: avoid; }
tr { break-inside: avoid; }
th, td { padding: 3pt 5pt; border-bottom: 0.5pt solid ${line}; text-align: left; vertical-align: top; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
th { border-bottom-color: ${text}; color: ${muted}; font-size: 8pt; }
tfoot td { border-top: 1pt solid ${text}; border-bottom: 0; font-size: 10pt; font-weight: 700; }
.totals th:first-child { width: 43%; }
.totals tr > :not(:first-child), .rows tr > :nth-child(5) { text-align: right; }
.rows th:nth-child(1) { width: 12%; }
.rows th:nth-child(3), .rows th:nth-child(4) { width: 8.5%; }
.rows th:nth-child(5) { width: 11%; }
.rows th:nth-child(6) { width: 10%; }
.rows th:nth-child(7) { width: 17%; }
.rows tr > :nth-child(6) { padding-left: 12pt; }
p { margin: 4pt 0; color: ${muted}; font-size: 8pt; }
`;

/** Writes all but letters and digits by their codes, so that users' text stays text in CSS. */
function escapeCss(text: string): string {
  return text.replace(
    /[^a-zA-Z\d]/gu,
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  );
}
