import { casual, Chrono, GB } from 'chrono-node/en';

const SUPPORTED_FORMS = '2030-01-08 | 3/4 | 3 march | march 3 | next fri | next week | in 2 days';

/**
 * Keeps the chrono-node parsers that read one of SUPPORTED_FORMS. Two of the others take about
 * 100 ms each to compile in V8, which would stall a keystroke.
 */
function removeUnusedParsers({ parsers, refiners }: Chrono): Chrono {
  return new Chrono({
    parsers: parsers.filter(
      (parser) => new Chrono({ parsers: [parser], refiners: [] }).parse(SUPPORTED_FORMS).length > 0,
    ),
    refiners,
  });
}

const dateParsers = new Map<boolean, Chrono>();

export function getDateParser({ isDayFirst = false } = {}): Chrono {
  const parser = dateParsers.get(isDayFirst) ?? removeUnusedParsers(isDayFirst ? GB : casual);
  dateParsers.set(isDayFirst, parser);
  return parser;
}
