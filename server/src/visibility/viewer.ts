/** The signed-in account behind a request. */
export interface Account {
  id: string;
  roles: string[];
  projectIds: string[];
}

/** Whoever reads data: an account, or `null` for a visitor. */
export type Viewer = Account | null;

export function isCurator(viewer: Viewer): boolean {
  return viewer?.roles.includes('curator') === true;
}
