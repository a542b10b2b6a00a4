export const settings = {
  look: 'Look',
  themeColor: 'Theme colour',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  general: 'General',
  defaultCurrency: 'Default currency',
  defaultCurrencyHint: 'For new goals',
  weekStart: 'Week start',
  weekStarts: { monday: 'Monday', sunday: 'Sunday' },
  showFutureRecurring: 'Show future recurring',
  showFutureRecurringHint: 'On the calendar, never in totals',
  deleteAll: 'Delete all data',
  deleteAllHint: 'Start again from nothing',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage: 'Every goal, record, rule and setting on this phone will be deleted.',
  deleteAllAgainTitle: 'Are you sure?',
  deleteAllAgainMessage: "This can't be undone. Only a backup can bring your data back.",
  deleteAllConfirm: 'Delete everything',
  deleteAllDone: 'All data deleted',
};

export const recovery = {
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything that you saved is safe.',
  crashAction: 'Back to Goals',
  unreadable: {
    title: "Couldn't read your data",
    message:
      "Nothing has been changed. If trying again doesn't help, close Tuckaway and reopen it.",
  },
  newerFormat: {
    title: 'Update Tuckaway to open your data',
    message: 'It was saved by a newer version. Nothing has been changed.',
  },
  shareRawData: 'Share the raw data',
  shareFailed: "Couldn't share the file, try again",
  startAfresh: 'Start afresh',
};

export const widget = {
  title: 'Widget',
  goal: 'Widget goal',
  none: 'None',
  preview: 'Widget preview',
  empty: 'Choose a goal in the app',
  dueBy: 'By {{date}}',
  howToAdd: 'To add it, touch and hold your home screen, open the widget list and choose Tuckaway.',
};
