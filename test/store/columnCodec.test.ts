import fc from 'fast-check';
import { decodeColumn, encodeColumn } from '@/src/store/columnCodec';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

function expectRoundTrip(values) {
  const jsonValues = copyAsJson(values);
  expect(decodeColumn(copyAsJson(encodeColumn(jsonValues)), values.length)).toEqual(jsonValues);
}

test('any list of JSON values decodes to itself', () => {
  fc.assert(fc.property(fc.array(fc.jsonValue()), expectRoundTrip));
});

test('records of one shape with nested lists decode to themselves', () => {
  const share = fc.record({ memberId: fc.constantFrom('a', 'b'), amount: fc.integer() });
  const record = fc.record({
    id: fc.uuid(),
    rate: fc.option(fc.string()),
    shares: fc.array(share),
    stamps: fc.dictionary(fc.constantFrom('note', 'date'), fc.nat()),
  });
  fc.assert(fc.property(fc.array(record), expectRoundTrip));
});
