import { dataExportTexts, titleByExportSection } from '@parvis/core/messages/dataExport';
import { formatFieldValue, type FormatOptions, getFieldLabel } from '@parvis/core/messages/fieldLabels';
import { formatMessage } from '@parvis/core/messages/format';

import type { UserContext } from '../../platform/context';
import type { ExportRecord, ExportSection } from './exportRecords';

const styleSheet = `
  :root { color-scheme: light dark; font: 14px/1.5 system-ui, sans-serif }
  body { max-width: 72rem; margin: auto; padding: 1rem }
  section { overflow-x: auto }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem }
  table { border-collapse: collapse }
  th, td { padding: 0.4rem 0.75rem; border: 1px solid #8884; text-align: start; vertical-align: top }
  th { background: #375dfb1a }
  td { white-space: pre-wrap }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderHeadCell(field: string, { language }: FormatOptions): string {
  return `<th>${escapeHtml(getFieldLabel(field, language))}</th>`;
}

function renderCell(record: ExportRecord, field: string, options: FormatOptions): string {
  const value = record[field] ?? null;
  if (value === null) return '<td></td>';
  const recordCurrency = typeof record.currency === 'string' ? record.currency : undefined;
  const text = escapeHtml(formatFieldValue(field, value, { ...options, recordCurrency }));
  return field === 'file' ? `<td><a href="${text}">${text}</a></td>` : `<td>${text}</td>`;
}

/** A single record takes one row for each field; several take one column for each. */
function renderSection({ name, records }: ExportSection, options: FormatOptions): string {
  const [firstRecord] = records;
  if (!firstRecord) return '';
  const fields = Object.keys(firstRecord);
  const rows =
    records.length === 1
      ? fields.map((field) => [renderHeadCell(field, options), renderCell(firstRecord, field, options)])
      : [
          fields.map((field) => renderHeadCell(field, options)),
          ...records.map((record) => fields.map((field) => renderCell(record, field, options))),
        ];
  const tableBody = rows.map((cells) => `<tr>${cells.join('')}</tr>`).join('\n');
  return `<h2>${titleByExportSection[name][options.language]}</h2><section><table>${tableBody}</table></section>`;
}

export function renderExportPage({ company, language, now }: UserContext, sections: ExportSection[]): string {
  const options = { language, currency: company.currency, timeZone: company.timeZone };
  const title = dataExportTexts.title[language];
  const introduction = formatMessage(dataExportTexts.introduction, language, {
    companyName: company.name,
    exportedAt: formatFieldValue('createdAt', now.toISOString(), options),
  });
  const emptyTitles = sections
    .filter(({ records }) => records.length === 0)
    .map(({ name }) => titleByExportSection[name][language]);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${styleSheet}</style>
<h1>${title}</h1>
<p>${escapeHtml(introduction)}</p>
${sections.map((section) => renderSection(section, options)).join('\n')}
<h2>${dataExportTexts.emptySections[language]}</h2>
<p>${emptyTitles.join(' · ')}</p>
</html>`;
}
