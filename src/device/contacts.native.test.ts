import { expect, jest, test } from '@jest/globals';
import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { expectRefusal } from '@/test/native/library-mocks';

import { contacts } from './contacts';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones', EMAILS: 'emails' },
  ContactsSortOrder: { UserDefault: 'userDefault' },
  Contact: { presentPicker: jest.fn(), presentAccessPicker: jest.fn(), getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const library = jest.mocked(Contact);
const ADA = {
  id: '1',
  fullName: 'Ada Obi ',
  phones: [{ number: '0803' }, {}],
  emails: [{}, { address: 'ada@example.com' }],
};

test.each([
  [{ granted: true }, 'all'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('the answer %j gives %s access', async (answer, access) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(answer as never);

  expect(await contacts.requestAccess()).toBe(access);
});

test('the list reads only what a customer needs, and copes with gaps', async () => {
  library.getAllDetails.mockResolvedValue([
    ADA,
    { id: '2', fullName: null, company: 'Mill' },
    { id: '3' },
  ] as never);

  expect(await contacts.list()).toEqual([
    { id: '1', name: 'Ada Obi', phones: ['0803'], email: 'ada@example.com' },
    { id: '2', name: 'Mill', phones: [], email: null },
    { id: '3', name: '', phones: [], email: null },
  ]);
  expect(library.getAllDetails.mock.lastCall?.[0]).toEqual(['fullName', 'company', 'phones', 'emails']);
});

test('a pick gives the contact, nothing on cancel, and a reason when it cannot be read', async () => {
  library.presentPicker
    .mockResolvedValueOnce({ getDetails: async () => ADA } as never)
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ getDetails: () => Promise.reject(new Error('Not found')) } as never);

  expect(await contacts.pick()).toMatchObject({ name: 'Ada Obi' });
  expect(await contacts.pick()).toBeNull();
  await expectRefusal(contacts.pick(), 'contact_unreadable');
});

test("sharing more opens the system's access picker", async () => {
  await contacts.shareMore();

  expect(library.presentAccessPicker).toHaveBeenCalled();
});
