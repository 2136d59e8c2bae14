/** How many results one chart holds. */
export const COMPARED_COUNT = { min: 2, max: 5 } as const;
