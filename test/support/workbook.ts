import { strToU8, zipSync } from 'fflate';

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const ANCHOR = '<anchor><xdr:row>3</xdr:row></anchor>';

function rowsXml(rows, strings) {
  const cellXml = (value, address) =>
    typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="s"><v>${strings.push(`<si><t>${value}</t></si>`) - 1}</v></c>`;
  return rows
    .map((cells, index) => {
      const filled = cells.flatMap((value, at) =>
        value === null ? [] : cellXml(value, String.fromCharCode(65 + at) + (index + 1)),
      );
      return filled.length > 0 ? `<row r="${index + 1}">${filled.join('')}</row>` : '';
    })
    .join('');
}

/** An `.xlsx` file. Each sheet is given by its name, as rows of cells or as the XML of its rows. */
export function workbook(sheets) {
  const each = (text) => Object.keys(sheets).map(text).join('');
  const strings = ['<si xmlns="x"/>'];
  const links = each(
    (_, at) => `<Relationship Id="r${at}" Type="${RELATION}/worksheet" Target="worksheets/sheet${at}.xml"/>`,
  );
  const names = each((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`);
  const parts = [
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATION}"><sheets>${names}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links}</Relationships>`],
    ...Object.values(sheets).map((rows, at) => [
      `xl/worksheets/sheet${at}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows, strings)}</sheetData>${ANCHOR}</worksheet>`,
    ]),
    ['xl/sharedStrings.xml', `<sst>${strings.join('')}</sst>`],
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 }),
  );
}
