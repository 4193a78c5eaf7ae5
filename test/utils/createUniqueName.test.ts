import { createUniqueName } from '@/utils/createUniqueName';

describe('createUniqueName', () => {
  it('shortens a name at the length limit to fit its number', () => {
    const name = 'a'.repeat(100);

    expect(createUniqueName(name, [{ name }])).toBe(`${'a'.repeat(98)} 2`);
  });
});
