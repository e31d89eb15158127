import fc from 'fast-check';
import { buildProfile } from '../../../test/builders/profile-builder';
import { EMPTY_PROFILE_VALUES } from '../../domain/profile';
import { profileFormSchema } from './profile-form-schema';
import { convertFormValues, createFormValues } from './profile-form-values';

const buildValues = (units, fields) => ({ ...createFormValues(EMPTY_PROFILE_VALUES, units), ...fields });
const parseProfile = (values) => profileFormSchema.parse(values).profile;

function listErrors(values) {
  return profileFormSchema.safeParse(values).error?.issues.map(({ path, message }) => [path[0], message]);
}

const profileArbitrary = fc
  .record({
    weightKg: fc.double({ min: 20, max: 250, noNaN: true }),
    heightCm: fc.double({ min: 100, max: 250, noNaN: true }),
  })
  .map(buildProfile);

test.each(['82,5', '82.5', ' 82,5 ', '082.50'])('parses the weight "%s" as 82.5 kg', (weight) => {
  expect(parseProfile(buildValues('metric', { weight })).weightKg).toBe(82.5);
});

test('parses blank fields as null', () => {
  expect(parseProfile(buildValues('metric', { weight: ' ' }))).toEqual(EMPTY_PROFILE_VALUES);
});

test('converts pounds to kilograms', () => {
  expect(parseProfile(buildValues('imperial', { weight: '180' })).weightKg).toBeCloseTo(81.647, 3);
});

test.each([
  ['5', '11', 180.34],
  ['6', '', 182.88],
  ['', '71', 180.34],
  ['5', '10,5', 179.07],
])('converts "%s" ft and "%s" in to %d cm', (height, inches, expectedCm) => {
  expect(parseProfile(buildValues('imperial', { height, inches })).heightCm).toBeCloseTo(expectedCm, 6);
});

test.each([
  ['metric', { weight: '20', height: '100', age: '5', maxHr: '100' }],
  ['metric', { weight: '250', height: '250', age: '100', maxHr: '230' }],
  ['imperial', { weight: '45', height: '3', inches: '4' }],
  ['imperial', { weight: '551', height: '8', inches: '2' }],
])('accepts the %s limits %j', (units, fields) => {
  expect(listErrors(buildValues(units, fields))).toBeUndefined();
});

test.each([
  ['metric', { weight: '19,9' }, 'weight', 'Enter a weight between 20 and 250 kg.'],
  ['metric', { weight: '82 kg' }, 'weight', 'Enter just the number.'],
  ['metric', { weight: '1e2' }, 'weight', 'Enter just the number.'],
  ['metric', { weight: '8,2,5' }, 'weight', 'Enter just the number.'],
  ['metric', { height: '1,81' }, 'height', 'Enter a height between 100 and 250 cm.'],
  ['metric', { age: '1992' }, 'age', 'Enter an age between 5 and 100.'],
  ['metric', { age: '34.5' }, 'age', 'Enter a whole number.'],
  ['metric', { maxHr: '231' }, 'maxHr', 'Enter a heart rate between 100 and 230 bpm.'],
  ['imperial', { weight: '552' }, 'weight', 'Enter a weight between 45 and 551 lb.'],
  ['imperial', { height: '181' }, 'height', 'Enter a height between 3 ft 4 in and 8 ft 2 in.'],
  ['imperial', { height: '5.11' }, 'height', 'Enter whole feet here, and the inches beside them.'],
  ['imperial', { height: '5', inches: '12' }, 'inches', 'Enter fewer than 12 inches.'],
  ['imperial', { height: '5', inches: 'x' }, 'inches', 'Enter fewer than 12 inches.'],
])('rejects the %s input %j', (units, fields, expectedField, expectedMessage) => {
  expect(listErrors(buildValues(units, fields))).toEqual([[expectedField, expectedMessage]]);
});

test('converts typed values when the units change', () => {
  const values = convertFormValues(buildValues('metric', { weight: '82,5', height: '181' }), 'imperial');

  expect(values).toMatchObject({ weight: '181.9', height: '5', inches: '11.3' });
});

test('carries inches that round to 12 into the feet', () => {
  const values = createFormValues(buildProfile({ heightCm: 182.8 }), 'imperial');

  expect(values).toMatchObject({ height: '6', inches: '0' });
});

test('keeps text that is not a number when the units change', () => {
  expect(convertFormValues(buildValues('metric', { weight: '8..2' }), 'imperial').weight).toBe('8..2');
});

test('returns the stored values exactly after any number of unit changes', () => {
  const unitsArbitrary = fc.constantFrom('metric', 'imperial');
  fc.assert(
    fc.property(profileArbitrary, unitsArbitrary, fc.array(unitsArbitrary), (profile, units, unitChanges) => {
      const values = unitChanges.reduce(convertFormValues, createFormValues(profile, units));

      expect(parseProfile(values)).toMatchObject({ weightKg: profile.weightKg, heightCm: profile.heightCm });
    }),
    { seed: 1 },
  );
});
