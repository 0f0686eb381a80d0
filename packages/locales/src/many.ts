/**
 * French and Spanish have a plural `many`, for whole millions. Without it, i18next would show the
 * key for such a count, so it gets the words of `other`.
 */
export function withMany<Tree extends object>(tree: Tree): Tree {
  const entries = Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [key, key.replace(/_other$/, '_many')].map(form => [form, value])
      : [[key, withMany(value)]],
  );
  return Object.fromEntries(entries) as Tree;
}
