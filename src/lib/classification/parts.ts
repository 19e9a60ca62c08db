import { pattern, SEPARATOR } from './patterns';

const PART_PATTERN = pattern`
  (?<![a-z])(?:cd|dis[ck]|part|pt|teil|vol(?:ume)?|dvd(?![59]))${SEPARATOR}?(\d{1,2}|[a-d]|i{1,3}|iv|one|two|three)(?![\da-np-z]) |
  \b(\d)[\s.]?of[\s.]?\d\b | ^vts\s\d\d\s(\d)$
`;
/** At the end of a title without a year. "The Godfather Part 2" is a title, so it needs a dash. */
const TRAILING_PART_PATTERN = pattern`(?:^|${SEPARATOR}+\(?)(?:(?:cd|dis[ck]|dvd)${SEPARATOR}?|(?:part|pt)|(?<=-\s?)(?:part|pt)\s)\d{1,2}\)?$`;

const PART_NUMBERS: Record<string, number> = {
  a: 1,
  b: 2,
  c: 3,
  d: 4,
  i: 1,
  ii: 2,
  iii: 3,
  iv: 4,
  one: 1,
  two: 2,
  three: 3,
};

export function findPart(text: string): number | null {
  const match = PART_PATTERN.exec(text);
  const label = match?.[1] ?? match?.[2] ?? match?.[3];
  return label === undefined ? null : (PART_NUMBERS[label.toLowerCase()] ?? Number(label));
}

export function splitTrailingPart(title: string): { title: string; part: number | null } {
  const index = title.search(TRAILING_PART_PATTERN);
  return index === -1
    ? { title, part: null }
    : { title: title.slice(0, index), part: findPart(title.slice(index)) };
}
