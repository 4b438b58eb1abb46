/** Returns `DATABASE_URL`, or exits with one line that says how to set it. */
export function requireDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL;
  if (databaseUrl && URL.canParse(databaseUrl)) return databaseUrl;
  console.error(
    'Set DATABASE_URL to a PostgreSQL URL, such as postgres://postgres@127.0.0.1:5432/bellside',
  );
  process.exit(1);
}
