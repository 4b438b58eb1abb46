use sqlx::AssertSqlSafe;

use super::TestApp;

impl TestApp {
    /// Searches every column of every table, the job queue included, as text and as bytes.
    /// It reads the list of tables from the schema, so it covers any table that is added.
    pub async fn list_tables_containing(&self, text: &str) -> Vec<String> {
        let tables: Vec<String> = sqlx::query_scalar(
            "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
             WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1",
        )
        .fetch_all(&self.pool)
        .await
        .unwrap();

        let mut matching_tables = Vec::new();
        for table in tables {
            let sql = format!(
                "SELECT EXISTS (SELECT FROM {table} AS whole_row
                 WHERE strpos(whole_row::text, $1) > 0 OR strpos(whole_row::text, $2) > 0)"
            );
            let query = sqlx::query_scalar(AssertSqlSafe(sql))
                .bind(text)
                .bind(hex::encode(text));
            if query.fetch_one(&self.pool).await.unwrap() {
                matching_tables.push(table);
            }
        }
        matching_tables
    }
}
