import { convertPoundsToKg } from '@kakou/core';
import { buildMember } from '../../../test/builders/index.js';

export const SIX_MEMBERS = [
  buildMember({ id: 'grandparent', ageYears: 72, mobility: 'wheelchair' }),
  buildMember({ id: 'adult', ageYears: 41, weightKg: convertPoundsToKg(260) }),
  buildMember({ id: 'pregnant', ageYears: 34, pregnant: true }),
  buildMember({ id: 'teen', ageYears: 15, heightCm: 165, weightKg: 55 }),
  buildMember({ id: 'child', ageYears: 5, heightCm: 108, weightKg: 18 }),
  buildMember({ id: 'infant', ageYears: 0, heightCm: 68, weightKg: 8 }),
];
