import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Camera, CameraView, type CameraViewProps } from 'expo-camera';

import { scanner } from './scanner';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.useFakeTimers();

const handlers = { onCode: jest.fn(), onFailure: jest.fn() };
const camera = () => jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
const scanned = () => handlers.onCode.mock.calls.flat();

function holdUp(codes: string[], seconds: number) {
  for (let frame = 0; frame < seconds * 2; frame++) {
    for (const data of codes) camera().onBarcodeScanned?.({ data } as never);
    jest.advanceTimersByTime(500);
  }
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (answer, state) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(answer as never);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(answer as never);

  expect(await scanner.permission.state()).toBe(state);
  expect(await scanner.permission.request()).toBe(answer.granted);
});

test('the back camera reads shop barcodes, with a torch, and says when it cannot start', () => {
  render(<scanner.View {...handlers} torch />);
  camera().onMountError?.({ message: 'In use' });

  expect(camera()).toMatchObject({ facing: 'back', enableTorch: true });
  expect(camera().barcodeScannerSettings?.barcodeTypes).toEqual(
    expect.arrayContaining(['ean13', 'upc_a', 'code128']),
  );
  expect(handlers.onFailure).toHaveBeenCalled();
});

test('a code fires once while in view, and again after it was taken away', () => {
  render(<scanner.View {...handlers} />);

  holdUp(['milk'], 10);
  holdUp(['milk', 'rice'], 10);
  expect(scanned()).toEqual(['milk', 'rice']);

  holdUp([], 2);
  holdUp(['milk'], 1);
  expect(scanned()).toEqual(['milk', 'rice', 'milk']);
});

test('a pause reports nothing, and a code held through it does not fire again', () => {
  const view = render(<scanner.View {...handlers} />);
  holdUp(['milk'], 1);

  view.rerender(<scanner.View {...handlers} paused />);
  holdUp(['milk', 'rice'], 10);
  expect(scanned()).toEqual(['milk']);

  view.rerender(<scanner.View {...handlers} />);
  holdUp(['milk', 'rice'], 1);
  expect(scanned()).toEqual(['milk', 'rice']);
});
