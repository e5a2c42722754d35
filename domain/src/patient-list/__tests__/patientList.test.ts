import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test, vi } from 'vitest';
import { parsePatientFile, parsePatientList, PatientListError } from '..';

vi.setConfig({ testTimeout: 60_000 });

const BLANK = { phone: '', age: null, sex: 'unspecified', note: '' };
const AMARA = { ...BLANK, name: 'Amara Perera', phone: '0771234567', age: 34, sex: 'female' };
const OMAR = { ...BLANK, name: 'Omar Hassan', phone: '+94 71 234 5678', age: 0, sex: 'male' };
const HEADER = 'Name,Phone,Age,Sex';
const BODY = 'Amara Perera,0771234567,34,F\nOmar Hassan,+94 71 234 5678,0,M';
const CSV = `${HEADER}\n${BODY}`;

const parseValues = (text) => parsePatientList(text).patients.map(({ values }) => values);
const parseFirstPatient = (text) => parsePatientList(text).patients[0];

test.each([
  ['commas', CSV],
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['no header', BODY],
  ['a byte order mark and mixed line endings', `\ufeff${CSV.replace('\n', '\r\n')}\r`],
  ['a title with commas above semicolons', `Dr Rao, Friday, room 2\n\n${CSV.replaceAll(',', ';')}`],
  ['a title and no header', `Dr Rao 8 Jan\n${BODY}`],
  ['empty rows and columns', `,,,\n${CSV.replace(/^/gm, ',').replaceAll('\n', ',\n\n, ,\n')}`],
  ['spaces around quoted cells', CSV.replace(/[^,\n]+/g, ' "$&"')],
  ['a repeated header and a total', `${CSV.replace('F\n', `F\n${HEADER}\n`)}\nTotal,2`],
  [
    'other headings, order and spellings',
    "S.No;GENDER;Age (yrs);Mobile No.;Patient's Name\n1;female;34.0;'0771234567;Amara  Perera\n2;Male;0 y;+94 71 234 5678;Omar Hassan\n3;;;;",
  ],
  [
    'split names and a combined age and sex',
    'Surname,First name,Number,Age/Sex\nPerera,Amara,0771234567,34/F\nHassan,Omar,+94 71 234 5678,M 0',
  ],
  [
    'numbered rows without a header',
    '11\tF\tAmara Perera\t34 y\t0771234567\n12\tM\tOmar Hassan\t0\t+94 71 234 5678',
  ],
  [
    'a chat message',
    'Good morning\n1. Amara Perera 0771234567 34 F\n2) Omar Hassan - 0y, male - +94 71 234 5678\nThanks',
  ],
  [
    'keycap numbers and labels',
    '1️⃣ Amara Perera 0771234567 34 F\nName: Omar Hassan, Phone: +94 71 234 5678, Age: 0, M',
  ],
  [
    'copied chat messages',
    '[08/01, 20:15] Anne: Amara Perera 34/F 0771234567\n[08/01, 20:16] +94 70 000 0000: Omar Hassan M/0 +94 71 234 5678',
  ],
])('reads a list with %s', (_layout, text) => {
  expect(parsePatientList(text).patients).toEqual([
    { values: AMARA, problems: {} },
    { values: OMAR, problems: {} },
  ]);
});

test.each([
  ['Perera, Amara 0771234567', { name: 'Perera, Amara', phone: '0771234567' }],
  ['0771234567 Ruwan Dias', { name: 'Ruwan Dias', phone: '0771234567' }],
  ['Nimal 34 0771234567', { name: 'Nimal', phone: '0771234567', age: 34 }],
  ['Nimal 077 123 4567 34 y', { name: 'Nimal', phone: '077 123 4567', age: 34 }],
  ['Chloé Moreau 06 12 34 56 78', { name: 'Chloé Moreau', phone: '06 12 34 56 78' }],
  ['Mary-Ann Lee (555) 123-4567', { name: 'Mary-Ann Lee', phone: '(555) 123-4567' }],
  ['M. F. Rizwan tel: 0771234567', { name: 'M. F. Rizwan', phone: '0771234567' }],
  ['محمد علي ٠٧٧١٢٣٤٥٦٧', { name: 'محمد علي', phone: '0771234567' }],
  ['Ann \u202a+94 77 123\u20114567\u202c', { name: 'Ann', phone: '+94 77 123\u20114567' }],
  ['9:30 Sara (28) 0771234567', { name: 'Sara', phone: '0771234567', age: 28, note: '9:30' }],
  ['Sara - fever 3 days', { name: 'Sara', note: 'fever 3 days' }],
  ['Sara\t\tcough', { name: 'Sara', note: 'cough' }],
  ['Sara 851234567V 0771234567', { name: 'Sara', phone: '0771234567', note: '851234567V' }],
  ['Sara 2027-01-08', { name: 'Sara', note: '2027-01-08' }],
  [
    'Baby of Sara 6 months 0771234567 / 0712345678',
    { name: 'Baby of Sara', phone: '0771234567', note: '6 months; 0712345678' },
  ],
])('reads the chat line "1. %s"', (line, expected) => {
  expect(parseValues(`1. ${line}`)).toEqual([{ ...BLANK, ...expected }]);
});

describe('nothing is dropped or guessed silently', () => {
  test.each([
    ['age', 'thirty', /whole number/],
    ['age', '34.5', /whole number/],
    ['age', '6 months', /whole years/],
    ['sex', 'X', /“X” was not understood/],
    ['phone', '7.71235E+08', /spreadsheet shortened/],
    ['phone', '2027-01-08', /date/],
    ['phone', 'ask her son', /no letters/],
  ])('an unreadable %s "%s" stays in its row with the cause', (field, text, message) => {
    const { values, problems } = parseFirstPatient(`Name,${field}\nAmara,${text}`);
    expect(values[field]).toBe(text);
    expect(problems).toEqual({ [field]: expect.stringMatching(message) });
  });

  test.each([
    ['1. Anil M 9876543210', 'name', /initial/],
    ['1. Priya 34 9876543210', 'phone', /country code/],
    ['1. Omar 077123456X', 'phone', /no letters/],
    ['1. Omar 07712O4567', 'phone', /no letters/],
    ['1. Ravi 6m', 'age', /months/],
    ['Name,Age/Sex\nRavi,6m', 'age', /months/],
    [`Lakeside\n${BODY}`, 'name', /heading/],
    ['Name,Phone\n,0771234567', 'name', /Name required/],
    ['Name,Phone\nAmara 0771234567,', 'name', /does not look like a name/],
  ])('%j is flagged on its %s', (text, field, message) => {
    expect(parseFirstPatient(text).problems).toEqual({ [field]: expect.stringMatching(message) });
  });

  test('skipped lines and inferred columns are reported', () => {
    expect(parsePatientList(`Friday list\n${BODY}\nTotal: 2`).notices).toEqual([
      'Not read as a patient: “Friday list”, “Total: 2”.',
      'There is no header row, so the columns were read as: name, phone, age, sex.',
    ]);
  });

  test('unknown columns and surplus cells go to the note', () => {
    const { patients, notices } = parsePatientList('Name,Town,Note\nAmara,Kandy,cough, fever');
    expect(patients[0].values.note).toBe('Town: Kandy; cough; fever');
    expect(notices).toEqual(['Added to each note: Town, column 4.']);
  });

  test('without a header, a number before the name is not taken for the age', () => {
    expect(parseValues('3,Amara\n7,Omar')[1]).toEqual({ ...BLANK, name: 'Omar', note: '7' });
  });

  test('a phone exported as a decimal gains no digit', () => {
    expect(parseFirstPatient('Name,Phone\nAmara,9876543210.0').values.phone).toBe('9876543210');
  });

  test('a single column keeps commas in names, and repeated names', () => {
    expect(parseValues('Name\nPerera, Amara\nPerera, Amara')).toEqual(
      Array(2).fill({ ...BLANK, name: 'Perera, Amara' }),
    );
  });
});

describe('refusals', () => {
  const createList = (rowCount) => `${HEADER}\n${'Amara,0771234567,34,F\n'.repeat(rowCount)}`;

  test('200 rows are accepted', () => expect(parseValues(createList(200))).toHaveLength(200));

  test.each([
    ['201 rows', createList(201), /at most 200 rows/],
    ['30,000 rows', createList(30_000), /at most 200 rows/],
    ['over 1 MB of UTF-8', 'é'.repeat(600_000), /at most 1 MB/],
    ['one huge line', '1 '.repeat(100_000), /Line 1 has over 5000 characters/],
    ['an unclosed quotation mark', `${HEADER}\n"Bobby Silva,,,\n${BODY}`, /Line 2 .* quotation/],
    ['no name column', 'Phone,Age\n0771234567,34', /heading “Name”/],
    ['only a header', HEADER, /No patients/],
    ['only whitespace', ' \n\t\n', /No patients/],
  ])('a list with %s is refused', (_fault, text, message) => {
    expect(() => parsePatientList(text)).toThrow(message);
  });

  test('a file must be UTF-8', () => {
    const text = 'Name\nChloé';
    expect(parsePatientFile(Buffer.from(`\ufeff${text}`)).patients[0].values.name).toBe('Chloé');
    for (const encoding of ['latin1', 'utf16le'])
      expect(() => parsePatientFile(Buffer.from(text, encoding))).toThrow(/Save As.*CSV UTF-8/);
  });
});

describe('properties', () => {
  const options = { seed: 4, numRuns: 500 };

  test('a table reads back unchanged for any delimiter and column order', () => {
    const patient = fc.record({
      name: fc.constantFrom('Perera, Amara', 'Sean "Jack" O\'Brien', 'अनिल कुमार', '李明', 'Man Ho'),
      phone: fc.constantFrom('', '0771234567', '(011) 234-5678'),
      age: fc.option(fc.integer({ min: 0, max: 130 })),
      sex: fc.constantFrom('female', 'male', 'other', 'unspecified'),
      note: fc.constantFrom('', 'cough; fever, 3 days', '=1+1', '1. Review | bloods'),
    });
    const columns = fc.shuffledSubarray(Object.keys(AMARA), { minLength: 5 });
    const delimiters = fc.constantFrom(',', ';', '\t');
    fc.assert(
      fc.property(
        fc.array(patient, { minLength: 1 }),
        columns,
        delimiters,
        (rows, order, delimiter) => {
          expect(parseValues(Papa.unparse(rows, { columns: order, delimiter }))).toEqual(rows);
        },
      ),
      options,
    );
  });

  test('every word of any text reaches a row or a notice, unless the list is refused', () => {
    const fragment = fc.constantFrom(
      ...['WORD', 'WORD', '\n', '\n', ',', ';', '\t', ' ', '"', ' - ', '(', '1. ', '34', 'F'],
      ...['0771234567', '9:30', 'Name', 'Age', 'Surname', 'First name', 'Age/Sex', 'list'],
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
        let list;
        try {
          list = parsePatientList(fragments.join(''));
        } catch (error) {
          return void expect(error).toBeInstanceOf(PatientListError);
        }
        // A word in a header labels a column, and is kept only where that column has values.
        const lines = fragments.join('').split('\n');
        const expectedCount = lines
          .filter((line) => !/name|age/i.test(line))
          .join()
          .split('WORD').length;
        const output = JSON.stringify([list.patients.map(({ values }) => values), list.notices]);
        expect(output.split('WORD').length).toBeGreaterThanOrEqual(expectedCount);
      }),
      { ...options, numRuns: 3000 },
    );
  });
});
