import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/drivers/renderApp';

it('acceptance check 1: a fresh install shows the empty project list with Create and Import', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create project' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import backup' })).toBeEnabled();
});
