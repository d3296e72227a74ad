/** Stands for a value while its statement is built. */
class Slot {
  constructor(name) {
    this.name = name;
  }
}

/**
 * A statement for a busy path: `build(db, values)` is compiled once, and then only run. It gets
 * stand-ins for the values, so it may ask whether one is undefined but never what it is. Each set
 * of defined values is compiled apart, and so is each `variant`, which `build` gets as it is.
 */
export function prepared(build) {
  const statements = new Map();
  return async (db, values, variant = '') => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const shape = `${variant} ${names}`;
    if (!statements.has(shape)) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      statements.set(shape, build(db, slots, variant).compile(db));
    }
    const statement = statements.get(shape);
    const parameters = statement.parameters.map((given) =>
      given instanceof Slot ? values[given.name] : given,
    );
    return (await db.executeQuery({ ...statement, parameters })).rows;
  };
}

/** As `prepared`, for a statement's first row, if it has one. */
export function preparedRow(build) {
  const run = prepared(build);
  return async (db, values) => (await run(db, values))[0];
}
