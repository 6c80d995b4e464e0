/** Runs `operation(client)` in one transaction, and returns its result after the commit. */
export async function runTransaction(pool, operation) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when it is too broken to send ROLLBACK.
    client.release(true);
    throw error;
  }
}
