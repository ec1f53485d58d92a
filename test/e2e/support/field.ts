// What happens to a phone in the field.

/** The page itself still loads, as an installed app would. Gives the function that reconnects. */
export async function cutOffServer({ page }) {
  await page.route('**/api/**', (route) => route.abort());
  return () => page.unroute('**/api/**');
}
