import { calculatePassExpiry } from '@kakou/core';

const firstPurchase = { transactionId: 'a', purchasedAt: '2030-06-01T12:00:00.000Z' };
const earlyRenewal = { transactionId: 'b', purchasedAt: '2030-06-21T12:00:00.000Z' };
const lateRenewal = { transactionId: 'c', purchasedAt: '2030-09-01T08:00:00.000Z' };

test('has no expiry without a purchase', () => {
  expect(calculatePassExpiry([])).toBeNull();
});

test('a purchase gives 30 days', () => {
  expect(calculatePassExpiry([firstPurchase])).toBe('2030-07-01T12:00:00.000Z');
});

test('a purchase during a pass adds 30 days to its expiry', () => {
  expect(calculatePassExpiry([firstPurchase, earlyRenewal])).toBe('2030-07-31T12:00:00.000Z');
});

test('a purchase after a lapse counts from its own time', () => {
  expect(calculatePassExpiry([firstPurchase, lateRenewal])).toBe('2030-10-01T08:00:00.000Z');
});

test('restoring one purchase three times leaves its expiry unchanged', () => {
  expect(calculatePassExpiry(Array(4).fill(firstPurchase))).toBe('2030-07-01T12:00:00.000Z');
});

test('applies purchases in time order, whatever the order of the list', () => {
  expect(calculatePassExpiry([lateRenewal, firstPurchase])).toBe('2030-10-01T08:00:00.000Z');
});
