// A separate entry, because arktype is too large to load before the app's first screen.
export { journeyView } from './journey.ts';
export { lengthLimitsOf, overlongList } from './limits.ts';
export { firstProblem, type InputProblem } from './problem.ts';
export { recordFields, sentFields, settableFields } from './records.ts';
export {
  categoryKind,
  day,
  email,
  id,
  instant,
  language,
  pace,
  photoPhase,
  stringThat,
  text,
  timeZone,
  weekdays,
} from './values.ts';
