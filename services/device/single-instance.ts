/** A phone runs one copy of the app, so there is no one to share the database with. */
export async function claimDatabase(): Promise<void> {}
