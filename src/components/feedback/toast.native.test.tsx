import { expect, jest, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { renderParts, tap } from '@/test/native/render-parts';

import { Sheet, useToast } from '.';
import { Button } from '../ui';

function ParkedSales() {
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Park" onPress={() => toast.show('Sale parked')} />
      <Button label="Open" onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title="Parked sales" onClose={() => setOpen(false)} />
    </>
  );
}

test("opening a sheet does not restart a toast's timeout", async () => {
  renderParts({ index: ParkedSales });
  await tap('Park');
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  await tap('Open');
  expect(screen.getByText('Sale parked')).toBeTruthy();

  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(screen.queryByText('Sale parked')).toBeNull();
});
