/** Calls `createValue` once per pool or connection, and keeps the result as long as that exists. */
export function memoizePerConnection<Connection extends object, Value>(
  createValue: (connection: Connection) => Value,
): (connection: Connection) => Value {
  const values = new WeakMap<Connection, Value>();
  return connection => {
    const value = values.get(connection) ?? createValue(connection);
    values.set(connection, value);
    return value;
  };
}
