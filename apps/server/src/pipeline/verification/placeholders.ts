const PLACEHOLDER_PATTERN = /\{\{[^{}]*\}\}/g;

export function createPlaceholder(medicationNumber: number): string {
  return `{{MED${medicationNumber}}}`;
}

export function findPlaceholders(text: string): string[] {
  return text.match(PLACEHOLDER_PATTERN) ?? [];
}

export function replacePlaceholders(
  text: string,
  getReplacement: (placeholder: string) => string,
): string {
  return text.replace(PLACEHOLDER_PATTERN, getReplacement);
}
