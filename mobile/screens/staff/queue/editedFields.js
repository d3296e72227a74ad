/** The names of the fields that no longer hold what the form opened with. */
export const editedFields = (opened, typed) =>
  Object.keys(opened).filter(
    (name) => JSON.stringify(typed[name]) !== JSON.stringify(opened[name]),
  );
