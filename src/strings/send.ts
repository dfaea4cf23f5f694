import type { PoseVerdict } from '@/domain/send/judgePose';
import type { Arm } from '@/domain/signals/pose';
import type { Signal } from '@/domain/signals/signals';

export const sendStrings = {
  title: 'Send',
  instructions: 'Drag a flag anywhere, or tap on its own side',
  showMe: 'Show me',
  check: 'Check',
  finish: 'Finish',
  sendAgain: 'Send again',
  youSent: 'you sent',
  noSignalSent: 'no signal sent',
  shown: 'shown to you',
  goodResult: {
    title: 'Well sent!',
    description: 'Now try them with your own arms. Pictures show the reader’s view.',
  },
  lowResult: { title: 'Keep practising', description: 'The pictures show what your reader sees.' },
  armNames: { right: 'Right arm', left: 'Left arm' } satisfies Record<Arm, string>,
  prompts: { letter: 'Make the letter', number: 'Make the number', control: 'Make the signal' },

  formatPosition: (index: number, count: number): string => `Signal ${index + 1} of ${count}`,
  formatShown: (target: Signal): string => `This is ${target.id}`,

  /** `isPoseVisible` is false once the arms have moved on to the correct pose. */
  formatVerdict(target: Signal, verdict: PoseVerdict, isPoseVisible: boolean): string {
    const subject = isPoseVisible ? 'That’s' : 'Yours was';
    switch (verdict.type) {
      case 'correct':
        return 'Correct!';
      case 'noSignal':
        return `${subject} not a signal`;
      case 'otherSignal':
        return `${subject} ${verdict.sentSignal.id}`;
      case 'mirrorSignal':
        return `${subject} ${verdict.sentSignal.id}, the mirror image of ${target.id}`;
    }
  },
};
