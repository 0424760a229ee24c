import { english, t } from '../language/index.js';
import { blankOrder } from './orders.js';

const PRACTICE_NOTES = english(
  'Nothing here is real. Tap Add item and start a roll in any color, from 1. Then tap a tile, or say “Den: armchair with a torn seat and two lamps”. When you have a few items, try Review & sign.',
);

// A training order, so it reaches no load and no report.
export const buildPracticeOrder = today => ({
  ...blankOrder(today),
  source: 'training',
  customerName: 'Pat Practice',
  originAddress: '1 Example Street, Denver, CO',
  destAddress: '2 Example Avenue, Austin, TX',
  notes: PRACTICE_NOTES,
});

// Anyone's own notes stay as they are.
export const translateOrderNotes = notes =>
  notes === PRACTICE_NOTES ? t(PRACTICE_NOTES) : notes;
