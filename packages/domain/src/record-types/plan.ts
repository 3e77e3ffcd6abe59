import { EVERY_WEEKDAY, FORECAST_DAYS, PACES } from '../choices.ts';
import { recordWithFields } from './declaration.ts';

/** A journey has one, under the journey's own id. */
export const plan = recordWithFields(
  ({ type, day, pace, weekdays, pause, schedule, komonoAnswers }) =>
    type({
      startDate: day,
      'pace?': pace,
      'finishDate?': day.or('null'),
      'weekdays?': weekdays.atLeastLength(1),
      /** The latest. One field, so that a merge never mixes two pauses. */
      'pause?': pause.or('null'),
      /** Those before it that the forecast still looks back on. */
      'earlierPauses?': pause.array().atMostLength(FORECAST_DAYS),
      'schedule?': schedule.or('null'),
      /** Null until the questions are answered or declined. */
      'komonoAnswers?': komonoAnswers.or('null'),
      'checkUpsOn?': 'boolean',
    }),
).andRules({
  defaults: {
    pace: 'weekEach',
    finishDate: null,
    weekdays: EVERY_WEEKDAY,
    pause: null,
    earlierPauses: [],
    schedule: null,
    komonoAnswers: null,
    checkUpsOn: true,
  },
  choice: { field: 'pace', known: PACES, fallback: 'weekEach' },
});
