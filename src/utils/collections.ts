interface Identified {
  id: string;
}

export function updateById<Row extends Identified>(
  rows: Row[],
  id: string,
  getChanges: (row: Row) => Partial<Row>,
): Row[] {
  return rows.map(row => (row.id === id ? {...row, ...getChanges(row)} : row));
}

export function removeById<Row extends Identified>(
  rows: Row[],
  id: string,
): Row[] {
  return rows.filter(row => row.id !== id);
}

export function insertIfAbsent<Row extends Identified>(
  rows: Row[],
  newRow: NoInfer<Row>,
): Row[] {
  return rows.some(row => row.id === newRow.id) ? rows : [...rows, newRow];
}

export function upsertById<Row extends Identified>(
  rows: Row[],
  newRow: NoInfer<Row>,
): Row[] {
  return insertIfAbsent(rows, newRow).map(row =>
    row.id === newRow.id ? newRow : row,
  );
}

export function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

/** Returns a copy of `values` with or without `value`. */
export function setInclusion<Value>(
  values: Value[],
  value: Value,
  isIncluded: boolean,
): Value[] {
  return isIncluded
    ? removeDuplicates([...values, value])
    : values.filter(other => other !== value);
}

/** The fields of `current` that differ from `initial`, or null when none do. Values must be JSON. */
export function getChangedFields<Fields extends object>(
  initial: Fields,
  current: Fields,
): Partial<Fields> | null {
  const changes: Partial<Fields> = {};
  for (const name in current) {
    if (JSON.stringify(current[name]) !== JSON.stringify(initial[name])) {
      changes[name] = current[name];
    }
  }
  return Object.keys(changes).length > 0 ? changes : null;
}
