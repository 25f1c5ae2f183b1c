import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { defineStoredValue } from '@/lib/database';
import { enqueueMessage } from '@/lib/outbox';
import { createTestDependencies, renderWithDependencies } from '@/test/dependencies';

import { useLocalQuery } from './use-local-query';

const storedName = defineStoredValue('name');

async function renderName() {
  const dependencies = await createTestDependencies();
  const readName = jest.fn(storedName.get);
  function Name() {
    return <Text>{useLocalQuery(['name'], readName).data}</Text>;
  }
  await storedName.set(dependencies.database, 'Anna');
  renderWithDependencies(<Name />, dependencies);
  await screen.findByText('Anna');
  return { database: dependencies.database, readName };
}

test('reloads after a write to a table that it read', async () => {
  const { database } = await renderName();

  await act(() => storedName.set(database, 'Berta'));

  expect(await screen.findByText('Berta')).toBeTruthy();
});

test('does not reload after a write to another table', async () => {
  const { database, readName } = await renderName();

  await act(() => enqueueMessage(database, { kind: 'test', subjectId: 'subject' }));

  expect(readName).toHaveBeenCalledTimes(1);
});
