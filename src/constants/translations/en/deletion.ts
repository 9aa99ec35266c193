/** `introduction` leads the list of `counts`, from which a false entry is left out. */
export function formatDeletionWarning(introduction: string, counts: (string | false)[]): string {
  const list = counts.filter(Boolean).join(' and ');
  return `${list && `${introduction} ${list}. `}It can't be undone.`;
}
