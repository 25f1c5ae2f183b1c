import { screen, userEvent } from '@testing-library/react-native';

import { createTestDependencies, renderWithDependencies } from '@/test/dependencies';
import { createTranslationResult } from '@/test/translation-result';

import { ReportContent } from './report-content';

test('offers no action for a result without a local report', async () => {
  const result = createTranslationResult({
    medications: [{ name: 'Ramipril', isDiscontinued: false }],
  });
  const dependencies = await createTestDependencies({ device: { speech: { stop: jest.fn() } } });
  renderWithDependencies(<ReportContent title="Letter" result={result} />, dependencies);
  expect(screen.queryByText('Add to my medications')).toBeNull();

  await userEvent.press(screen.getByRole('link', { name: 'atrial fibrillation' }));

  expect(screen.getByText(result.glossary[0].explanation)).toBeOnTheScreen();
  expect(screen.queryByText('Ask the doctor about this')).toBeNull();
});
