import fc from 'fast-check';
import { ChunkedJsonParser } from './chunked-json-parser';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const syntaxText = fc.string({ unit: fc.constantFrom('"', '\\', '{', '}', '[', ']', ',', 'a') });
const element = fc.oneof(fc.jsonValue(), fc.dictionary(syntaxText, fc.array(syntaxText)));
const documentText = fc
  .tuple(fc.oneof(element, fc.record({ games: fc.array(element), other: element })), fc.nat(2))
  .map(([value, indentation]) => JSON.stringify(value, null, indentation));
const chunkLength = fc.integer({ min: 1, max: 40 });

function parseInChunks(text, length) {
  const parser = new ChunkedJsonParser();
  for (let index = 0; index < text.length; index += length) parser.write(text.slice(index, index + length));
  return parser.end();
}

function getOutcome(parse) {
  try {
    return JSON.stringify(parse());
  } catch (error) {
    return error.name;
  }
}

test('returns the result of JSON.parse for any chunk length', () => {
  fc.assert(
    fc.property(documentText, chunkLength, (text, length) => {
      expect(JSON.stringify(parseInChunks(text, length))).toBe(JSON.stringify(JSON.parse(text)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('throws exactly when JSON.parse does after one character is replaced', () => {
  fc.assert(
    fc.property(documentText, chunkLength, fc.nat(), syntaxText, (text, length, offset, replacement) => {
      const index = offset % text.length;
      const changedText = text.slice(0, index) + replacement + text.slice(index + 1);

      expect(getOutcome(() => parseInChunks(changedText, length))).toBe(
        getOutcome(() => JSON.parse(changedText)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
