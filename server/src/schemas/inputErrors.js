import { ApiError } from '../errors.js';

const MAXIMUM_REPORTED_ISSUE_COUNT = 20;

const FIELD_LABELS = {
  anc: 'ANC',
  at: 'Time',
  drawnAt: 'Date drawn',
  email: 'E-mail address',
  feverThresholdC: 'Fever threshold',
  givenAt: 'Time given',
  neutrophilPct: 'Neutrophils',
  temperatureC: 'Temperature',
  wbc: 'WBC',
};

function getFieldLabel(path) {
  const field =
    path.findLast(segment => typeof segment === 'string') ?? 'request';
  const words = field.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function describeUpperBound({ origin, maximum }) {
  const limit = maximum.toLocaleString('en-US');
  const descriptions = {
    string: `Use at most ${limit} characters.`,
    array: `Add at most ${limit}.`,
  };
  return descriptions[origin] ?? `This cannot be more than ${limit}.`;
}

function describeLowerBound({ origin, minimum, inclusive }) {
  if (origin === 'string' || origin === 'array') {
    return 'This cannot be empty.';
  }
  return inclusive
    ? `This cannot be less than ${minimum}.`
    : `This must be more than ${minimum}.`;
}

function describeIssue(issue) {
  switch (issue.code) {
    case 'custom':
      return issue.message;
    case 'too_big':
      return describeUpperBound(issue);
    case 'too_small':
      return describeLowerBound(issue);
    case 'invalid_type':
      return 'This is missing or is the wrong kind of value.';
    case 'unrecognized_keys':
      return 'Goldcrest does not know this field.';
    case 'invalid_format':
      return 'This is not written in a valid way.';
    default:
      return 'This is not one of the allowed choices.';
  }
}

function getIssuePath(issue) {
  const path =
    issue.code === 'unrecognized_keys'
      ? [...issue.path, issue.keys[0]]
      : issue.path;
  return path[0] === 'fields' && path.length > 1 ? path.slice(1) : path;
}

function createError(causes) {
  const [{ path, message }] = causes;
  return new ApiError('invalid_input', {
    message: `${getFieldLabel(path)}: ${message}`,
    fields: Object.fromEntries(
      causes.toReversed().map(cause => [cause.path.join('.'), cause.message]),
    ),
  });
}

/** Returns the 422 error for one invalid `field`. */
export function createFieldError(field, message) {
  return createError([{ path: [field], message }]);
}

/** Returns the 422 error for a ZodError. Paths in a mutation's `fields` are relative to the record. */
export function convertZodError({ issues }) {
  return createError(
    issues.slice(0, MAXIMUM_REPORTED_ISSUE_COUNT).map(issue => ({
      path: getIssuePath(issue),
      message: describeIssue(issue),
    })),
  );
}

/** Throws the 422 error for `field` unless `isSatisfied`. */
export function requireCondition(isSatisfied, field, message) {
  if (!isSatisfied) {
    throw createFieldError(field, message);
  }
}
