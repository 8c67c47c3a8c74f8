import { screen } from '@testing-library/react-native';
import { createCamera, createPlanDocument, createProjectDocument } from '../support/data/factories';
import { pressButton, renderApp } from '../support/drivers/renderApp';

it('acceptance check 9: the overview shows 65 W and a warning for a 60 W budget', async () => {
  const cameras = [25, 25, 15].map((poeW, index) =>
    createCamera({ poeW, label: `C0${index + 1}` }),
  );
  const project = createProjectDocument({
    project: { name: 'Shop' },
    plans: [createPlanDocument({ cameras })],
  });
  await renderApp({ projects: [project], settings: { poeBudgetW: 60 } });

  await pressButton(/^Shop/);

  expect(await screen.findByRole('button', { name: 'PoE load, 65 of 60 W' })).toBeOnTheScreen();
  expect(await screen.findByText(/PoE load is 5 W over/)).toBeOnTheScreen();
});
