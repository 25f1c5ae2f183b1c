export default `
-- What the user entered for a PZN. Takes precedence over the bundled table.
CREATE TABLE pzn_names (
  pzn TEXT PRIMARY KEY CHECK (length(pzn) = 8),
  name TEXT NOT NULL CHECK (length(name) >= 1),
  strength TEXT
);
`;
