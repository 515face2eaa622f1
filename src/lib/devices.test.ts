import { getDeviceName, sortDevices } from './devices';

const DEVICES = [
  { name: 'Rover 10', address: '01', bonded: true },
  { name: 'HC-05', address: '0B', bonded: true },
  { name: 'rover 2', address: '02', bonded: true },
  { name: 'HC-05', address: '0A', bonded: true },
];

test.each([null, '', '  '])('the name %j shows as "Unnamed device"', (name) => {
  expect(getDeviceName({ name, address: '01', bonded: true })).toBe('Unnamed device');
});

test('a name loses the line ending that an AT command left in it', () => {
  expect(getDeviceName({ name: 'Rover\r\n', address: '01', bonded: true })).toBe('Rover');
});

test('sorts by name, then address', () => {
  const addresses = sortDevices(DEVICES, undefined).map((device) => device.address);

  expect(addresses).toEqual(['0A', '0B', '02', '01']);
});

test('puts the device at firstAddress first', () => {
  const addresses = sortDevices(DEVICES, '01').map((device) => device.address);

  expect(addresses).toEqual(['01', '0A', '0B', '02']);
});
