import { palettes } from '@/theme';

const { text, muted, line, primary } = palettes.light;

/** Printers drop backgrounds, so the report is drawn with text and lines only. */
export const reportStyle = (footer: string) => `
@page {
  size: A4;
  margin: 36pt;
  font: 8pt sans-serif;
  color: ${muted};
  @bottom-left { content: "${escapeCss(footer)}"; }
  @bottom-right { content: counter(page) " / " counter(pages); }
}
body { margin: 0; color: ${text}; font: 8.5pt/11pt -apple-system, Roboto, "Segoe UI", Arial, sans-serif; }
h1 { margin: 0 0 8pt; padding-bottom: 5pt; border-bottom: 2pt solid ${primary}; font-size: 16pt; line-height: 20pt; }
h2 { margin: 14pt 0 3pt; font-size: 11pt; color: ${primary}; break-after: avoid; }
dl { display: grid; grid-template-columns: 2.5fr 1fr 1fr; gap: 5pt 12pt; margin: 0; }
dt { color: ${muted}; font-size: 8pt; }
dd { margin: 0; font-size: 9pt; font-weight: 600; overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 2pt 3pt; border-bottom: 0.5pt solid ${line}; text-align: left; white-space: nowrap; font-variant-numeric: tabular-nums; }
th { border-bottom-color: ${text}; color: ${muted}; font-size: 8pt; }
tr > :first-child { padding-left: 0; }
tr > :last-child { padding-right: 0; }
.workplace, .remarks { white-space: normal; overflow-wrap: anywhere; }
.hours, .money { text-align: right; }
.totals .hours, .totals .money { width: 76pt; }
.totals tr:last-child td { border-top: 1pt solid ${text}; border-bottom: 0; font-size: 9.5pt; font-weight: 700; }
.days + .days { break-before: page; }
.days .date { width: 57pt; }
.days .start { width: 40pt; }
.days .end { width: 30pt; }
.days .hours { width: 50pt; }
.days .origin { width: 46pt; padding-left: 10pt; }
.days .remarks { width: 74pt; }
footer { margin-top: 10pt; color: ${muted}; font-size: 8pt; break-inside: avoid; }
`;

/** Writes all but letters and digits by their codes, so that users' text stays text in CSS. */
function escapeCss(text: string): string {
  return text.replace(
    /[^a-zA-Z\d]/gu,
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  );
}
