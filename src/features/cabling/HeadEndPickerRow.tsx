import type { HeadEnd } from '../../core/model/headEnd';
import { findPlanDocument, type ProjectDocument } from '../../core/model/projectDocument';
import { ServerIcon } from '../../core/ui/icons';
import { DevicePickerRow } from './DevicePickerRow';
import { HEAD_END_ICONS } from './headEndIcons';
import { HEAD_END_KIND_NAMES } from './headEnds';
import { canConnectUpstream, selectNetwork } from './network';

interface HeadEndPickerRowProps {
  document: Pick<ProjectDocument, 'plans'>;
  label: string;
  selectedId: string | null | undefined;
  /** The head-end being connected. Choices that would lead back to it are left out. */
  sourceHeadEndId: string | undefined;
  onChange: (headEnd: HeadEnd | undefined) => void;
}

export function HeadEndPickerRow({
  document,
  label,
  selectedId,
  sourceHeadEndId,
  onChange,
}: HeadEndPickerRowProps) {
  const network = selectNetwork(document);
  const selected = selectedId ? network.headEndsById.get(selectedId) : undefined;
  return (
    <DevicePickerRow
      label={label}
      icon={selected ? HEAD_END_ICONS[selected.kind] : ServerIcon}
      selected={selected}
      listDevices={() =>
        [...network.headEndsById.values()].filter(
          ({ id }) => !sourceHeadEndId || canConnectUpstream(network, sourceHeadEndId, id),
        )
      }
      emptyText="Place a recorder or a switch on any plan to connect to it"
      describeDevice={({ kind, planId }) =>
        `${HEAD_END_KIND_NAMES[kind]} · ${findPlanDocument(document, planId)?.plan.name}`
      }
      onChange={onChange}
    />
  );
}
