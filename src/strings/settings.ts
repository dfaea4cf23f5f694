export const settingsStrings = {
  title: 'Settings',
  switches: {
    hints: { title: 'Show hints', description: 'Memory aids on lesson cards' },
    sound: { title: 'Sound', description: 'Muted in silent mode' },
    haptics: { title: 'Haptics', description: 'A tap you can feel' },
  },
  reset: { title: 'Reset progress', description: 'Lessons, quiz results and best scores' },
  resetDialog: {
    title: 'Reset all progress?',
    description:
      'Your lessons, quiz results and best scores will be cleared. This can’t be undone.',
    confirmLabel: 'Reset',
    cancelLabel: 'Cancel',
  },
  unloadedResetDescription:
    'This also clears the earlier progress that couldn’t be loaded. It can’t be undone.',
  resetDone: 'Progress reset',
  privacy:
    'Two Flags works offline, with no account and no ads. Your progress stays on this device.',
  credits:
    'Type: Atkinson Hyperlegible Next (SIL Open Font License). Icons: Feather (MIT License).',
};
