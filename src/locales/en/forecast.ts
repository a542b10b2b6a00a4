export const forecast = {
  title: 'Will I make it?',
  onTrackLine: 'On track, by our estimate',
  behindLine: 'Behind, by our estimate',
  expectedLine: 'Expected {{timing}}',
  outOfReachLine: 'Not expected within ten years',
  tooEarlyLine: 'Too early to tell',
  tooEarly: "It's too early to tell. An estimate needs a recurring rule or five weeks of history.",
  bases: { pace: 'At your current pace', schedule: 'Going by your schedule alone' },
  around: 'around {{date}}',
  between: 'between {{early}} and {{late}}',
  notBefore: 'no sooner than {{early}}',
  estimate: "{{basis}}, we estimate you'll get there {{timing}}.",
  range: 'It could be as early as {{early}} or as late as {{late}}.',
  outOfReach: "{{basis}}, we estimate you won't get there within ten years.",
  soFar: 'So far',
  projection: 'Estimate',
  suggestion: 'Add {{weekly}} a week, or {{monthly}} a month, to make it',
  setUp: { weekly: 'Set up weekly', monthly: 'Set up monthly' },
};

export const moves = {
  title: 'Move money',
  from: 'From',
  to: 'To',
  goalWithBalance: '{{name}} · {{balance}}',
  noGoalTitle: 'No other goal in {{currency}}',
  noGoalMessage: 'Money moves between two goals of the same currency.',
  delete: 'Delete move',
  deleteTitle: 'Delete this move?',
  deleteMessage: 'It is removed from both goals.',
};

export const corrections = {
  title: 'Correct balance',
  current: 'Balance in Tuckaway today',
  actual: 'What is really there',
  hint: "The difference becomes one record, and doesn't count in any category.",
};

export const finishing = {
  title: 'Finish goal',
  offerTitle: 'You made it!',
  offerMessage:
    'Finishing archives this goal and keeps it marked as reached, even once you spend the money.',
  rulesStop: 'Its recurring rules will post nothing more.',
  recordPurchase: 'Record the purchase',
  reopen: 'Reopen goal',
};
