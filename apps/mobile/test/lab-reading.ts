export function createLabReading(overrides = {}) {
  return {
    parameter: 'Glukose',
    analyteId: 'glucose',
    valueText: String(overrides.value ?? 95),
    value: 95,
    comparator: null,
    unit: 'mg/dl',
    refLow: 70,
    refHigh: 100,
    takenAt: '2027-01-07',
    ...overrides,
  };
}
