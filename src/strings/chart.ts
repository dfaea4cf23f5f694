import type { SignalKind } from '@/domain/signals/signals';

export const chartStrings = {
  title: 'Signal chart',
  subtitle: 'Tap a signal to see it large',
  tabsLabel: 'Signal group',
  tabNames: { letters: 'A–Z', circles: 'Circles', numbers: 'Numbers', special: 'Special' },
  tabNotes: {
    letters: undefined,
    circles: 'In each circle one flag stays put while the other moves round.',
    numbers: 'Send NUM first. 1 to 9 are A to I, 0 is K, and J ends the number.',
    special: undefined,
  },
  lettersFollow: 'Letters follow',
  rest: 'Rest',
  similarHeading: 'Look-alikes',
  mirrorImage: 'Mirror',
  oneStepApart: '1 step off',
  yourViewNote: 'Copy this pose. The hint describes the reader’s view.',

  formatCircleTitle: (index: number): string => `Circle ${index + 1}`,
  formatSharedPose: (letter: string): string => `Pose of ${letter}`,

  formatDetailTitle(name: string, kind: SignalKind | undefined): string {
    if (kind === 'letter') return `Letter ${name}`;
    return kind === 'number' ? `Number ${name}` : name;
  },
};
