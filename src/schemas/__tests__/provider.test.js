import validationCases from '../../../rule-cases/recordValidation.json';
import validRecords from '../../../rule-cases/validRecords.json';
import { createProviderFormSchema, toProviderFormValues } from '../provider';

function parseProvider(provider) {
  return createProviderFormSchema().safeParse(toProviderFormValues(provider));
}

test.each(
  validationCases.filter(({ entityType }) => entityType === 'provider'),
)('$title', ({ fields, isValid }) => {
  const provider = { ...validRecords.provider, ...fields };
  expect(parseProvider(provider).data).toEqual(isValid ? provider : undefined);
});

test.each([null, 'ask the front desk'])(
  'rejects an on-call provider with phone %j',
  phone => {
    const { error } = parseProvider({
      name: 'Night line',
      phone,
      isOnCall: true,
    });
    expect(error.issues[0].path).toEqual(['phone']);
  },
);
