import fc from 'fast-check';

// Values are JSON text, because JSON.stringify cannot produce 1e999 or very deep nesting.

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Generated values per field and property, in addition to the fixed ones. */
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 5);

const toJson = (value) => JSON.stringify(value);
/** Converting this object to a string or number throws a TypeError. */
const UNCONVERTIBLE = '{"toString":0,"valueOf":0}';

const unicodeText = fc.string({ unit: 'binary' });
const embedInText = (characters) =>
  fc.tuple(fc.string(), characters, unicodeText).map((parts) => parts.join(''));

function getJsonType(json) {
  return (
    { '"': 'string', '[': 'array', '{': 'object', t: 'boolean', f: 'boolean', n: 'null' }[
      json[0]
    ] ?? 'number'
  );
}

const INVALID_VALUES_BY_TYPE = {
  string: {
    fixed: ['\0', 'a\0b', '\ud800', 'a\udfffb', 'x'.repeat(600)].map(toJson),
    generated: embedInText(fc.constantFrom('\0', '\x1b', '\ud83d', '\udc00')).map(toJson),
  },
  number: {
    fixed: ['-1', '0.5', '2147483648', '9007199254740993', '1e999', '-1e999'],
    generated: fc.oneof(fc.integer({ max: -1 }), fc.integer({ min: 1000 })).map(toJson),
  },
  array: { fixed: ['[]', toJson(Array(30_000).fill({}))] },
};

/** Values that no field of the type of `validValue` accepts. */
export function getInvalidValues(validValue, nestingDepth = 20_000) {
  const validType = getJsonType(toJson(validValue));
  const isWrongType = (json) => ![validType, 'null'].includes(getJsonType(json));
  const wrongTypes = fc.json().filter(isWrongType);
  const { fixed = [], generated = wrongTypes } = INVALID_VALUES_BY_TYPE[validType] ?? {};
  const valuesOfEachType = [
    '"1"',
    '1',
    'false',
    toJson([validValue]),
    UNCONVERTIBLE,
    `{"length":${UNCONVERTIBLE}}`,
    '{"__proto__":{"role":"owner"}}',
    '['.repeat(nestingDepth) + ']'.repeat(nestingDepth),
    '{"a":'.repeat(nestingDepth) + '0' + '}'.repeat(nestingDepth),
  ];
  return {
    fixed: [...valuesOfEachType.filter(isWrongType), ...fixed],
    generated: fc.oneof(wrongTypes, generated),
  };
}

function listBoundaryValues(validValue) {
  if (typeof validValue === 'number') return [0, 1, 200];
  if (typeof validValue !== 'string') return [];
  if (/^\d{4}-\d\d-\d\d$/.test(validValue))
    return ['0000-01-01', '1970-01-01', '2027-02-30', '2999-12-31'];
  if (/^\d\d:\d\d$/.test(validValue)) return ['00:00', '23:59', '24:00'];
  // U+FDFA expands to 18 characters under Unicode normalization.
  return ['', `%_\\'"; --`, '\ufdfa'.repeat(80)];
}

/** Values that a field may accept or refuse. */
export function getUnusualValues(validValue) {
  const generatorsByType = { string: unicodeText, number: fc.nat(250), boolean: fc.boolean() };
  return {
    fixed: [null, ...listBoundaryValues(validValue)].map(toJson),
    generated: generatorsByType[typeof validValue]?.map(toJson) ?? fc.json(),
  };
}

/** Percent-encoded text that no query or path parameter accepts. */
export const INVALID_URL_VALUES = {
  fixed: ['%00', 'a%00b', '%1B', 'x'.repeat(5000), '9'.repeat(400), '%5B'.repeat(2000)],
  generated: embedInText(fc.constant('\0')).map(encodeURIComponent),
};

/** Percent-encoded text, and broken encodings of it, that a parameter may accept or refuse. */
export function getUnusualUrlValues(validValue) {
  return {
    fixed: ['%', '%ED%A0%80', '-1', '1e3', '1000000000000000'].concat(
      listBoundaryValues(validValue).map(encodeURIComponent),
    ),
    generated: unicodeText.map(encodeURIComponent),
  };
}

/** Runs `checkValue` on every fixed value, then on generated ones. `label` varies the seed. */
export function assertForValues(label, { fixed, generated }, checkValue) {
  return fc.assert(fc.asyncProperty(generated, checkValue), {
    seed: SEED + fc.hash(label),
    examples: fixed.map((value) => [value]),
    numRuns: fixed.length + RUN_COUNT,
  });
}
