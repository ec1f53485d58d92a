// An edit sends only what was changed, so that it never undoes what someone else saved meanwhile.
export function changesFrom<Values extends object>(
  original: object | undefined,
  values: Values,
): Partial<Values> {
  const before: Record<string, unknown> = { ...original };
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== before[name]),
  ) as Partial<Values>;
}
