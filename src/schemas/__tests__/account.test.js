import {
  displayNameFormSchema,
  emailFormSchema,
  signInCodeFormSchema,
} from '../account';

describe('emailFormSchema', () => {
  test('trims and lowercases the address', () => {
    expect(emailFormSchema.parse({ email: ' Name@Example.com ' })).toEqual({
      email: 'name@example.com',
    });
  });

  test.each([
    ['', 'Enter an e-mail address.'],
    ['dana', 'Enter an address like name@example.com.'],
    [
      'dana@example.com, luis@example.com',
      'Enter an address like name@example.com.',
    ],
  ])('rejects %j', (email, expectedMessage) => {
    const { error } = emailFormSchema.safeParse({ email });
    expect(error.issues[0].message).toBe(expectedMessage);
  });
});

describe('signInCodeFormSchema', () => {
  test('removes separators and keeps leading zeros', () => {
    expect(signInCodeFormSchema.parse({ code: ' 012 345\n' })).toEqual({
      code: '012345',
    });
  });

  test.each(['12345', '1234567', 'abcdef'])('rejects %j', code => {
    expect(signInCodeFormSchema.safeParse({ code }).success).toBe(false);
  });
});

describe('displayNameFormSchema', () => {
  test.each([
    [0, false],
    [1, true],
    [60, true],
    [61, false],
  ])('a name of %i characters has success %s', (length, expectedSuccess) => {
    const { success } = displayNameFormSchema.safeParse({
      displayName: ` ${'a'.repeat(length)} `,
    });
    expect(success).toBe(expectedSuccess);
  });
});
