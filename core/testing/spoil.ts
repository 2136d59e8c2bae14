import fc from 'fast-check';

const ODD_VALUES = [
  ...['', ' ', '\0', 'a\0b', '\ud800', "'; --", '%', '..', '__proto__', '😀', 'x'.repeat(300)],
  ...['0000-01-01', '2030-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'],
  ...[null, true, -1, 0, 0.5, 90, -180, 2 ** 31, 1e308, 1e-320, [], {}, '999999999999999.a'],
];

/** The same value with the part at `path`, read as choices among its keys, replaced. */
export function spoil(value: unknown, [choice, ...path]: number[], odd: unknown): unknown {
  const keys = value !== null && typeof value === 'object' ? Object.keys(value) : [];
  if (choice === undefined || keys.length === 0) return odd;
  const copy = structuredClone(value) as Record<string, unknown>;
  const key = keys[choice % keys.length];
  copy[key] = spoil(copy[key], path, odd);
  return copy;
}

/** A `path` and an `odd` value for `spoil`. */
export const spoiling = fc.tuple(
  fc.array(fc.nat(), { maxLength: 7, size: 'max' }),
  fc.oneof({ arbitrary: fc.constantFrom(...ODD_VALUES), weight: 4 }, fc.jsonValue()),
);
