export const limiter = {} as const;
