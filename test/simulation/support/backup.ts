import type pg from "pg";

/** Copies every row, and returns a function that puts the database back to those rows. */
export async function dumpDatabase(pool: pg.Pool) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const tables = rows.map(row => row.tablename);
  const columns = tables.map(table => `(select json_agg(t)::text from ${table} t) as ${table}`);
  const [dump] = (await pool.query(`select ${columns}`)).rows;

  // Foreign keys are checked at the end of a statement, so within one the tables need no order.
  const joinStatements = build =>
    `with ${tables.map(table => `step_${table} as (${build(table)})`)} select`;
  return async () => {
    const client = await pool.connect();
    const selectDumpedRows = table =>
      `select * from json_populate_recordset(null::${table}, ${client.escapeLiteral(dump[table] ?? "[]")})`;
    await client.query(`
      ${joinStatements(table => `delete from ${table}`)};
      ${joinStatements(table => `insert into ${table} ${selectDumpedRows(table)}`)}`);
    client.release();
  };
}
