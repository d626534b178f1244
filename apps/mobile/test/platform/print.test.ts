import { sessionLock } from '@/engine/lock';
import { print } from '@/platform/print';

jest.mock('expo-print/build/ExponentPrint', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  print: (options: object) => mockPrint(options),
}));
const mockPrint = jest.fn();

const SHEET = { html: '<p>Sheet</p>', landscape: true };

test('a printout waits for the unlock, and closing the dialog is no failure', async () => {
  sessionLock.setState('locked');
  const printing = print(SHEET);
  await Promise.resolve();
  expect(mockPrint).not.toHaveBeenCalled();
  sessionLock.setState('open');
  await printing;
  expect(mockPrint).toHaveBeenCalledWith({ html: SHEET.html, orientation: 'landscape' });

  mockPrint.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await print(SHEET);
  mockPrint.mockRejectedValueOnce(new Error('Printing job encountered an error'));
  await expect(print(SHEET)).rejects.toThrow('encountered an error');
});
