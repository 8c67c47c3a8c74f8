import { createSettings } from '../../../test/support/data/factories';
import { getRouteDefaults } from './createRoute';

describe('getRouteDefaults', () => {
  const settings = createSettings({ defaultSlackPct: 15 });

  it('takes the slack from the settings', () => {
    expect(getRouteDefaults({}, settings).slackPct).toBe(15);
  });

  it('prefers the defaults of the project, zero included', () => {
    const cableDefaults = { slackPct: 0, verticalDropM: 0, cableType: 'Cat6A' };

    expect(getRouteDefaults({ cableDefaults }, settings)).toMatchObject(cableDefaults);
  });
});
