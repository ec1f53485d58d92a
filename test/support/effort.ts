// How many times as many cases a seeded test tries. `npm run check:release` sets RELEASE.
export const EFFORT = process.env.RELEASE ? 10 : 1;
