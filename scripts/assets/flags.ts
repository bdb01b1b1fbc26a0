import { readFileSync } from 'node:fs';

const MASKED_GROUP_PATTERN = /<g mask="url\(#a\)">(.*)<\/g><\/svg>/s;

function readFlagShapes(isoCode: string): string {
  const filePath = require.resolve(`circle-flags/flags/${isoCode.toLowerCase()}.svg`);
  const shapes = MASKED_GROUP_PATTERN.exec(readFileSync(filePath, 'utf8'))?.[1];
  if (!shapes) throw new Error(`${filePath} does not match ${MASKED_GROUP_PATTERN}`);
  return shapes;
}

/** Returns each flag's SVG shapes without the circular mask, because `Flag` clips them itself. */
export function buildFlags(isoCodes: string[]): Record<string, string> {
  return Object.fromEntries(isoCodes.map((isoCode) => [isoCode, readFlagShapes(isoCode)]));
}
