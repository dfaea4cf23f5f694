import { CIRCLES } from '@/domain/signals/circles';
import { isSamePose, REST_POSE, type Pose } from '@/domain/signals/pose';
import { DIGITS, getSignal, LETTERS, SIGNALS, type Signal } from '@/domain/signals/signals';
import { chartStrings } from '@/strings/chart';
import { signalStrings } from '@/strings/signals';

/** A signal, or one of the two poses that have a meaning but are no signal of their own. */
export type ChartEntry = {
  id: string;
  name: string;
  pose: Pose;
  signal?: Signal;
  meaning?: string;
  caption?: string;
};

export const CHART_TABS = ['letters', 'circles', 'numbers', 'special'] as const;
export type ChartTab = (typeof CHART_TABS)[number];

export type ChartSection = { title?: string; entries: readonly ChartEntry[] };

export function createSignalEntry(signal: Signal): ChartEntry {
  const letter = LETTERS.find((other) => other !== signal && isSamePose(other, signal));
  return {
    id: signal.id,
    name: signal.id,
    pose: signal,
    signal,
    meaning: signalStrings.getMeaning(signal),
    caption: letter && chartStrings.formatSharedPose(letter.id),
  };
}

const LETTERS_FOLLOW_ENTRY: ChartEntry = {
  id: 'letters-follow',
  name: chartStrings.lettersFollow,
  pose: getSignal('J'),
  meaning: signalStrings.meanings.lettersFollow,
};

const REST_ENTRY: ChartEntry = {
  id: 'rest',
  name: chartStrings.rest,
  pose: REST_POSE,
  meaning: signalStrings.meanings.rest,
};

export const SECTIONS_BY_TAB: Record<ChartTab, readonly ChartSection[]> = {
  letters: [{ entries: LETTERS.map(createSignalEntry) }],
  circles: CIRCLES.map((signals, index) => ({
    title: chartStrings.formatCircleTitle(index),
    entries: signals.map(createSignalEntry),
  })),
  numbers: [{ entries: DIGITS.map(createSignalEntry) }],
  special: [
    {
      entries: [
        createSignalEntry(getSignal('NUM')),
        LETTERS_FOLLOW_ENTRY,
        createSignalEntry(getSignal('CANCEL')),
        REST_ENTRY,
      ],
    },
  ],
};

const ENTRIES = [...SIGNALS.map(createSignalEntry), LETTERS_FOLLOW_ENTRY, REST_ENTRY];

export function findChartEntry(id: unknown): ChartEntry | undefined {
  return ENTRIES.find((entry) => entry.id === id);
}
