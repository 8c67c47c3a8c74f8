import type { HeadEnd } from '../../core/model/headEnd';
import { ArrowDownUpIcon, NetworkIcon, ServerIcon, type IconComponent } from '../../core/ui/icons';

export const HEAD_END_ICONS: Record<HeadEnd['kind'], IconComponent> = {
  recorder: ServerIcon,
  switch: NetworkIcon,
  riser: ArrowDownUpIcon,
};
