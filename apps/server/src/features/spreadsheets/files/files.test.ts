import { readFileSync } from 'node:fs';
import type { CsvEncoding, ImportKind } from '@mall/core/contract/spreadsheets';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readImportFile } from './read-import-file.ts';
import { writeSpreadsheet, type SpreadsheetContent } from './write-spreadsheet.ts';

const TRACKING_HEADERS = ['주문번호', '택배사', '운송장번호'];

function readSample(fileName: string): Buffer {
  return readFileSync(new URL(`../../../../../../docs/samples/${fileName}`, import.meta.url));
}

async function readRows(kind: ImportKind, content: string | Uint8Array, encoding: CsvEncoding = 'utf8') {
  const { batches, report, preview } = await readImportFile({ kind, encoding, bytes: Buffer.from(content) });
  return { ...report, ...preview, rows: batches.flatMap((batch) => JSON.parse(batch) as object[]) };
}

const SAMPLES = [
  {
    kind: 'products',
    name: 'products',
    expectedRows: [
      {
        code: 'SAMPLE-001',
        title: '예시 똠얌꿍 밀키트',
        salePrice: 29_900,
        stock: 1200,
        shippingType: 'fast',
      },
      { code: 'SAMPLE-002', option: '아이보리 M', extraPrice: 0, stock: 40, status: 'onSale' },
      { code: 'SAMPLE-002', option: '아이보리 XL', extraPrice: 2000, stock: 15 },
      { code: 'SAMPLE-003', title: '예시 55" TV', listPrice: 1_290_000, status: 'draft' },
    ],
  },
  {
    kind: 'trackingNumbers',
    name: 'tracking-numbers',
    expectedRows: [
      { orderNumber: '20270111-61803399', shipmentNumber: 1, carrier: 'cj', trackingNumber: '612345678901' },
      {
        orderNumber: '20270111-61803399',
        shipmentNumber: 2,
        carrier: 'hanjin',
        trackingNumber: '045678901234',
      },
      { orderNumber: '20270111-23606798', carrier: 'koreaPost', trackingNumber: '6890123456789' },
    ],
  },
  {
    kind: 'deposits',
    name: 'deposits',
    expectedRows: [
      { depositedAt: '2027-01-05T00:30:00.000Z', accountNumber: '79001234500001', amountWon: 29_900 },
      { depositedAt: '2027-01-06T05:05:27.000Z', amountWon: 1_090_000, depositorName: '이보기' },
      { depositedAt: '2026-12-31T14:59:00.000Z', amountWon: 61_000, transactionId: 'TX-0003' },
    ],
  },
] as const;

describe.each(SAMPLES)('the $name sample', ({ kind, name, expectedRows }) => {
  const text = readSample(`${name}.csv`).toString();
  const records = parse(text);
  const variants: [string, string | Uint8Array, CsvEncoding?][] = [
    ['as CSV', text],
    ['as .xlsx', readSample(`${name}.xlsx`)],
    ['in CP949', iconv.encode(text, 'cp949'), 'cp949'],
    ['as Unicode Text', iconv.encode(stringify(records, { delimiter: '\t' }), 'utf16'), 'utf16'],
    ['with a byte-order mark and CRLF', stringify(records, { bom: true, record_delimiter: 'windows' })],
    ['with semicolons', `sep=;\n${stringify(records, { delimiter: ';', quoted: true })}`],
    ['with a title above the header', `"1월 자료, 최종"\n작성일,2027-01-11\n\n${text}`],
    ['with empty rows', text.replaceAll('\n', '\n,,,\n\n')],
    ['with a total row', `${text}합계,,"1,180,900"\n`],
    ['with padded cells', stringify(records.map((cells) => cells.map((cell) => ` ${cell} `)))],
    ['with its columns reversed', stringify(records.map((cells) => cells.toReversed()))],
    ['with decomposed Hangul', text.normalize('NFD')],
  ];

  test.each(variants)('is read %s', async (_variant, content, encoding) => {
    expect(await readRows(kind, content, encoding)).toMatchObject({ rows: expectedRows, problems: [] });
  });

  test.each([
    ['utf8', 'cp949'],
    ['cp949', 'utf8'],
    ['utf16', 'cp949'],
    ['utf8', 'utf16'],
  ] as const)('in %s is refused when %s is chosen', async (actual, chosen) => {
    await expect(readRows(kind, iconv.encode(text, actual), chosen)).rejects.toMatchObject({
      code: 'spreadsheetEncodingMismatch',
    });
  });
});

describe('headers', () => {
  test('may be English, in any case and with a unit', async () => {
    const { rows } = await readRows('products', 'PRODUCT_CODE,Sale price (won)\nA1,"29,900원"');
    expect(rows).toEqual([{ rowNumber: 2, code: 'A1', salePrice: 29_900 }]);
  });

  test('that are not read are listed', async () => {
    const { ignoredHeaders } = await readRows('products', '상품코드,재고,판메가\nA1,1,100');
    expect(ignoredHeaders).toEqual(['판메가']);
  });

  test.each([
    ['missingColumn', '주문번호,택배사\n1,2'],
    ['duplicateColumn', '주문번호,택배사,운송장번호,송장번호\n1,2,3,4'],
  ])('report %s', async (code, text) => {
    expect((await readRows('trackingNumbers', text)).problems).toMatchObject([
      { rowNumber: 1, column: 'trackingNumber', code },
    ]);
  });
});

describe('rows', () => {
  test('are numbered as in Excel, whatever empty rows and line breaks precede them', async () => {
    const { problems } = await readRows(
      'products',
      '제목\n\n상품코드,상품설명,재고\nA1,"두\n줄",1\n\nA2,,많음',
    );
    expect(problems).toEqual([{ rowNumber: 6, column: 'stock', code: 'notWholeNumber', value: '많음' }]);
  });

  test('shifted by an unquoted comma are refused', async () => {
    const { problems } = await readRows('products', '상품코드,판매가,재고\nA1,29,900,5');
    expect(problems).toMatchObject([{ rowNumber: 2, code: 'extraCells' }]);
  });

  test('shifted into a blank last column are refused', async () => {
    const { problems } = await readRows('products', '상품코드,판매가,재고\nA1,100,\nA2,29,900,');
    expect(problems).toMatchObject([{ rowNumber: 3, code: 'extraCells' }]);
  });

  test('of a bank statement may split the date from the time and include withdrawals', async () => {
    const statement = await readRows(
      'deposits',
      '거래일자,거래시간,계좌번호,출금액,입금액\n2027.01.05,09:30,790-012-345,0,"1,000"\n2027.01.05,09:40,,500,0',
    );
    expect(statement).toMatchObject({
      rows: [{ depositedAt: '2027-01-05T00:30:00.000Z', accountNumber: '790012345', amountWon: 1000 }],
      outcomeCounts: { skipped: 1 },
    });
  });

  test.each(['6.12E+11', 612_346_000_000, 6_123_456_789_012_340])(
    'name the digits lost from %s',
    async (value) => {
      const workbook = await writeXlsxFile([TRACKING_HEADERS, ['20270111-61803399', 'CJ', value]]).toBuffer();
      expect((await readRows('trackingNumbers', workbook)).problems).toMatchObject([
        { rowNumber: 2, column: 'trackingNumber', code: 'scientificNotation' },
      ]);
    },
  );

  test('name an Excel error instead of reading it as blank', async () => {
    const entries = unzipSync(
      await writeXlsxFile([
        ['상품코드', '상품명'],
        ['A1', 1],
      ]).toBuffer(),
    );
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const xml = new TextDecoder().decode(entries[sheetPath]);
    entries[sheetPath] = Buffer.from(xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#N/A</v></c>'));
    const { problems } = await readRows('products', zipSync(entries));
    expect(problems).toEqual([{ rowNumber: 2, column: 'title', code: 'excelError', value: '#N/A' }]);
  });

  test('may hold a whole tracking number in a numeric cell', async () => {
    const workbook = await writeXlsxFile([
      TRACKING_HEADERS,
      ['20270111-61803399', 'CJ', 612_345_678_901],
    ]).toBuffer();
    expect((await readRows('trackingNumbers', workbook)).rows).toMatchObject([
      { trackingNumber: '612345678901' },
    ]);
  });
});

/** Overwrites the size in the archive's directory, since really compressing 1 GB would take seconds. */
function buildOversizedArchive(): Buffer {
  const archive = Buffer.from(zipSync({ 'sheet.xml': new Uint8Array(100) }, { level: 0 }));
  const inflatedSizeOffset = archive.indexOf('504b0102', 'hex') + 24;
  archive.writeUInt32LE(2 ** 30, inflatedSizeOffset);
  return archive;
}

describe('a file is refused', () => {
  const data = [
    ['상품코드', '재고'],
    ['A1', 1],
  ];

  test.each([
    ['with 50,001 rows', 'spreadsheetTooManyRows', () => `상품코드,재고\n${'A,1\n'.repeat(50_001)}`],
    ['that inflates beyond 100 MB', 'spreadsheetTooLarge', buildOversizedArchive],
    ['in the .xls format', 'spreadsheetUnreadable', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['with an open quote', 'spreadsheetQuoteNotClosed', () => '상품코드,재고\n"A1,1\nA2,2'],
    ['that is empty', 'spreadsheetHeaderNotFound', () => ''],
    ['with only a header', 'spreadsheetHasNoRows', () => '상품코드,재고\n'],
    [
      'with rows on two sheets',
      'spreadsheetHasSeveralTables',
      () => writeXlsxFile([{ data }, { data }]).toBuffer(),
    ],
  ])('%s', async (_description, code, buildFile) => {
    await expect(readRows('products', await buildFile())).rejects.toMatchObject({ code });
  });
});

describe('a written file', () => {
  const row = {
    recipientName: '김똠',
    postcode: '04524',
    deliveryNote: '=1+1',
    title: '+1',
    option: '-1',
    address: '@A1',
    qty: 2,
  };
  const content: Omit<SpreadsheetContent, 'format'> = {
    language: 'ko',
    columns: ['recipientName', 'postcode', 'deliveryNote', 'title', 'option', 'address', 'qty'],
    batches: [JSON.stringify([row])],
  };

  test('in CSV starts with the byte-order mark that Excel needs for Hangul', async () => {
    const text = Buffer.from(await writeSpreadsheet({ ...content, format: 'csv' })).toString();
    expect(text).toMatch(/^\ufeff받는 분,/);
  });

  test('in CSV keeps leading zeros and formulas as text', async () => {
    const [, cells] = parse(Buffer.from(await writeSpreadsheet({ ...content, format: 'csv' })));
    expect(cells).toEqual(['김똠', '="04524"', "'=1+1", "'+1", "'-1", "'@A1", '2']);
  });

  test('in .xlsx keeps every value as it is', async () => {
    const [, cells] = await readSheet(Buffer.from(await writeSpreadsheet({ ...content, format: 'xlsx' })));
    expect(cells).toEqual(Object.values(row));
  });
});
