import { buildWidgetSnapshot } from '../../../test/builders';
import { t } from '../../../test/translate';
import { toLocalDay, toLocalNoon } from '../days';
import { createWidgetTimeline } from '../widget/widgetTimeline';

function createTimeline(snapshotFields) {
  return createWidgetTimeline(
    buildWidgetSnapshot(snapshotFields),
    toLocalNoon('2027-09-03').getTime(),
    t,
    'en-US',
  );
}

function describeEntry({ date, props }) {
  return [toLocalDay(date), props.figures.countdownText];
}

test('counts down each day until the goal is overdue', () => {
  expect(createTimeline({ goalDate: '2027-09-05' }).map(describeEntry)).toEqual([
    ['2027-09-03', '2 days left'],
    ['2027-09-04', '1 day left'],
    ['2027-09-05', '0 days left'],
    ['2027-09-06', 'Overdue'],
  ]);
});

test('each later entry starts at the first instant of its day', () => {
  const previousDays = createTimeline({ goalDate: '2027-09-05' })
    .slice(1)
    .map(({ date }) => toLocalDay(date.getTime() - 1));
  expect(previousDays).toEqual(['2027-09-03', '2027-09-04', '2027-09-05']);
});

test('a distant goal ends on its date instead of a stale count', () => {
  expect(createTimeline({ goalDate: '2029-03-01' }).slice(-2).map(describeEntry)).toEqual([
    ['2027-11-02', 'By Mar 1, 2029'],
    ['2029-03-02', 'Overdue'],
  ]);
});

test('a reached goal needs one entry', () => {
  expect(createTimeline({ goalDate: '2027-09-05', progress: 1 }).map(describeEntry)).toEqual([
    ['2027-09-03', 'Reached'],
  ]);
});
