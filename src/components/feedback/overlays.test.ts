import { afterEach, expect, test, vi } from 'vitest';

import { DIALOG_ID, ROOT_ID, createOverlays, hostOf } from './overlays';

afterEach(() => void vi.useRealTimers());

test('dialogs and toasts belong to the topmost sheet', () => {
  const { getState } = createOverlays(0);
  expect(hostOf(getState())).toBe(ROOT_ID);
  for (const id of ['checkout', 'customer', DIALOG_ID]) getState().open(id);
  expect(hostOf(getState())).toBe('customer');
  getState().close('customer');
  expect(hostOf(getState())).toBe('checkout');
});

test('a sheet that replaces another waits for it to go, unless it is closed meanwhile', () => {
  vi.useFakeTimers();
  const { getState } = createOverlays(100);
  getState().open('checkout');
  getState().close('checkout');
  getState().open('saved');
  getState().open('regretted');
  getState().close('regretted');
  expect(getState().shown).toEqual([]);
  vi.runAllTimers();
  expect(getState().shown).toEqual(['saved']);
});

test('a question that is replaced counts as declined', async () => {
  const { ask, answer } = createOverlays(0).getState();
  const answers = [
    ask({ title: 'First?', confirmLabel: 'Void' }),
    ask({ title: 'Second?', confirmLabel: 'Delete' }),
  ];
  answer(true);
  expect(await Promise.all(answers)).toEqual([false, true]);
});
