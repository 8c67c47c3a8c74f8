import { useFormatter } from '../../core/units/useFormatter';
import { FigureRow, type Figure } from '../cabling/FigureRow';
import { formatBandwidth, formatHeadEndPower, formatPorts } from './equipmentText';
import type { HeadEndLoad } from './headEndLoads';

export function HeadEndFigures({ load }: { load: HeadEndLoad }) {
  const formatter = useFormatter();
  const { headEnd, excessPortCount, excessW, bandwidthMbps } = load;
  const figures: Figure[] =
    headEnd.kind === 'riser'
      ? [
          { label: 'Carries', value: formatPorts(load) },
          { label: 'Adds to each', value: formatter.formatLength(headEnd.extraLengthM ?? 0) },
        ]
      : [
          { label: 'In use', value: formatPorts(load), isOverLimit: excessPortCount > 0 },
          {
            label: 'PoE with cable loss',
            value: formatHeadEndPower(load, formatter),
            isOverLimit: excessW > 0,
          },
        ];
  const bandwidth = { label: 'Bandwidth', value: formatBandwidth(bandwidthMbps, formatter) };
  return <FigureRow figures={[...figures, bandwidth]} />;
}
