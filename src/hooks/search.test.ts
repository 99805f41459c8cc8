import { afterEach, expect, test, vi } from 'vitest';

import { filterInSlices, matcherFor } from './search';

const nameOf = (item: { name: string }) => item.name;

afterEach(() => void vi.useRealTimers());

test.each([
  ['acucar', 'Açúcar 1kg', true],
  ['1KG  açu', 'Acucar 1kg', true],
  ['احمد', 'أَحْمَد', true],
  ['٠٨٠٣', 'Ada 08031234567', true],
  ['ada’s', "Ada's bread", true],
  ['sugar 2kg', 'Sugar 1kg', false],
])('%s against %s is %s', (query, name, found) => {
  expect(matcherFor(query, nameOf)({ name })).toBe(found);
});

test("a record's text is read once, however many queries follow", () => {
  const textOf = vi.fn(nameOf);
  const rice = { name: 'Rice' };
  for (const query of ['r', 'ri', 'ric']) matcherFor(query, textOf)(rice);
  expect(textOf).toHaveBeenCalledTimes(1);
});

test('a slow filter yields between slices, and an abandoned one never answers', () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let clock = 0;
  const now = vi.spyOn(performance, 'now').mockImplementation(() => (clock += 5));
  const numbers = Array.from({ length: 1050 }, (_, index) => index);
  const isOdd = (value: number) => value % 2 === 1;
  const [kept, abandoned] = [vi.fn(), vi.fn()];

  filterInSlices(numbers, isOdd, kept);
  const abandon = filterInSlices(numbers, isOdd, abandoned);
  vi.runOnlyPendingTimers();
  expect(kept).not.toHaveBeenCalled();
  abandon();
  vi.runAllTimers();
  now.mockRestore();

  expect(kept).toHaveBeenCalledExactlyOnceWith(numbers.filter(isOdd));
  expect(abandoned).not.toHaveBeenCalled();
});
