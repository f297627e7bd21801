// Replays recorded data through the real engine: `npm run replay -- KIND` reads a
// JSON array of cases on standard input and prints their results in order.

import { text } from 'node:stream/consumers';
import * as z from 'zod';
import { calendarCaseSchema, replayCalendar } from './calendar';
import { replayTrack, trackCaseSchema } from './track';
import { replayTraffic, trafficCaseSchema } from './traffic';

type Replayer = (input: unknown) => Promise<object[]>;

function eachCase<Case>(
  schema: z.ZodType<Case>,
  replay: (one: Case) => Promise<object>
): Replayer {
  return async input => {
    const results = [];
    for (const one of z.array(schema).parse(input)) {
      results.push(await replay(one));
    }
    return results;
  };
}

const REPLAYERS = new Map([
  ['traffic', eachCase(trafficCaseSchema, replayTraffic)],
  ['track', eachCase(trackCaseSchema, replayTrack)],
  ['calendar', eachCase(calendarCaseSchema, replayCalendar)],
]);

async function main(kind = ''): Promise<void> {
  const replayer = REPLAYERS.get(kind);
  if (!replayer || process.stdin.isTTY) {
    const kinds = [...REPLAYERS.keys()].join('|');
    throw new Error(`Usage: npm run -s replay -- ${kinds} < cases.json`);
  }
  const cases: unknown = JSON.parse(await text(process.stdin));
  console.log(JSON.stringify(await replayer(cases)));
}

function explain(error: Error): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof SyntaxError
    ? `The input is not JSON: ${error.message}`
    : error.message;
}

main(process.argv[2]).catch(error => {
  console.error(explain(error));
  process.exitCode = 1;
});
