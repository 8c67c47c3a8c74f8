import { createOnePlanProject } from '../../../test/support/data/cablingFactories';
import { createHeadEnd, createRoute } from '../../../test/support/data/factories';
import { getUplinkRefusal, listUpstreamChain, selectNetwork } from './network';

const first = createHeadEnd({ id: 'first', kind: 'switch', label: 'SW1' });
const second = createHeadEnd({ id: 'second', kind: 'switch', label: 'SW2' });
const uplink = createRoute({ sourceHeadEndId: 'first', headEndId: 'second' });

describe('selectNetwork', () => {
  it('takes the upstream of a switch from its uplink route', () => {
    const document = createOnePlanProject({ headEnds: [first, second], routes: [uplink] });

    expect(selectNetwork(document).upstreamsById.get('first')).toBe(second);
  });

  it('ignores an upstream that no longer exists', () => {
    const document = createOnePlanProject({
      headEnds: [{ ...first, upstreamHeadEndId: 'deleted' }],
    });

    expect(selectNetwork(document).upstreamsById.size).toBe(0);
  });

  it('breaks a stored cycle', () => {
    const headEnds = [
      { ...first, upstreamHeadEndId: 'second' },
      { ...second, upstreamHeadEndId: 'first' },
    ];

    const chain = listUpstreamChain(selectNetwork(createOnePlanProject({ headEnds })), 'first');

    expect(chain.map(({ id }) => id)).toEqual(['first', 'second']);
  });
});

describe('getUplinkRefusal', () => {
  const document = createOnePlanProject({ headEnds: [first, second], routes: [uplink] });

  it('accepts the first uplink of a switch', () => {
    const unconnected = createOnePlanProject({ headEnds: [first, second] });

    expect(getUplinkRefusal(unconnected, 'first', 'second')).toBeUndefined();
  });

  it('refuses a second uplink', () => {
    expect(getUplinkRefusal(document, 'first', 'second')).toBe('SW1 already has an uplink.');
  });

  it('refuses a cycle', () => {
    expect(getUplinkRefusal(document, 'second', 'first')).toBe(
      'That would connect SW2 back to itself.',
    );
  });
});
